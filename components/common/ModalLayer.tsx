import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { useLayoutSizeLock } from './layoutSize';

/** Lets a layer tell the layer that it was opened from to leave the accessibility tree. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

type ModalLayerProps = { label: string; onRequestClose: () => void; children: ReactNode };

/** A transparent layer over the whole window. It handles Android Back, Escape and the focus trap. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps) {
  const setIsParentCovered = use(SetCoveredContext);
  const [isCovered, setIsCovered] = useState(false);
  // Another layout would unmount the control that opened this layer, and the layer's input with it.
  useLayoutSizeLock();

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  // FullWindowOverlay ignores the index of its native children, so it must have only one.
  const content = (
    <GestureHandlerRootView collapsable={false}>
      <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
    </GestureHandlerRootView>
  );

  // When nested Modals unmount together, iOS dismisses only the inner one, and the outer one blocks every touch.
  if (Platform.OS === 'ios' && setIsParentCovered) return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
