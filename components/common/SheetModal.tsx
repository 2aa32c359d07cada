import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Modal, Platform, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from './useIsWide';

const OPEN_ANIMATION = { duration: 220 };
const FILL_STYLE = { flex: 1 };

type PanelProps = { onClose: () => void; isDraggable: boolean; children: ReactNode };

function DragHandle() {
  return (
    <View className="-mb-px h-6 items-center rounded-t-sheet bg-card pt-2">
      <View className="h-1 w-10 rounded-full bg-input" />
    </View>
  );
}

function Backdrop({ onPress }: { onPress: () => void }) {
  // A responder rather than a Pressable, which the modal's focus trap would focus first.
  return <View className="absolute inset-0" onStartShouldSetResponder={() => true} onResponderRelease={onPress} />;
}

function BottomPanel({ onClose, isDraggable, children }: PanelProps) {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Shrinks while the keyboard is open.
  const [availableHeight, setAvailableHeight] = useState(window.height);

  return (
    <View className="flex-1" onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}>
      <Backdrop onPress={onClose} />
      <BottomSheet
        // Keeps the container from clipping, which lets a browser scroll it to a control focused while it opens.
        detached
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={OPEN_ANIMATION}
        backgroundComponent={null}
        handleComponent={DragHandle}
        enablePanDownToClose={isDraggable}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        onClose={onClose}
      >
        <BottomSheetView>
          <View
            className="bg-card"
            style={{ maxHeight: availableHeight - insets.top - 48, paddingBottom: insets.bottom }}
          >
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

function DialogPanel({ onClose, children }: PanelProps) {
  return (
    <View className="flex-1 items-center justify-center p-8">
      <Backdrop onPress={onClose} />
      <View className="max-h-full w-[480px] overflow-hidden rounded-sheet bg-card px-2 pb-2 pt-4">{children}</View>
    </View>
  );
}

/** Lets a sheet tell the sheet that it was opened from to leave the accessibility tree. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** The Modal handles Android Back, Escape and the focus trap. */
export function SheetModal({ title, ...panelProps }: PanelProps & { title: string }) {
  const Panel = useIsWide() ? DialogPanel : BottomPanel;
  const setIsParentCovered = use(SetCoveredContext);
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView style={FILL_STYLE}>
        <View className="absolute inset-0 bg-black/40" />
        <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
          <SetCoveredContext value={setIsCovered}>
            <Panel {...panelProps} />
          </SetCoveredContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
