import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Modal, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollToViewContext } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

const OPEN_ANIMATION = { duration: 220 };
const FILL_STYLE = { flex: 1 };

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Buttons pinned under the content, in a row. */
  footer?: ReactNode;
  /** Renders `children` without the padded scroll view, for content that scrolls itself. */
  isFlush?: boolean;
  children?: ReactNode;
};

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

function BottomPanel({ onClose, children }: Pick<SheetProps, 'onClose' | 'children'>) {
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
        enablePanDownToClose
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

function DialogPanel({ onClose, children }: Pick<SheetProps, 'onClose' | 'children'>) {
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
function SheetModal({ title, onClose, children }: Pick<SheetProps, 'title' | 'onClose' | 'children'>) {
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
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={FILL_STYLE}>
        <View className="absolute inset-0 bg-black/40" />
        <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
          <SetCoveredContext value={setIsCovered}>
            <ScrollToViewContext value={null}>
              <Panel onClose={onClose}>{children}</Panel>
            </ScrollToViewContext>
          </SetCoveredContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A bottom sheet on a phone and a dialog in the wide layout. `children` are mounted only while it is open. */
export function Sheet({ isOpen, onClose, title, subtitle, footer, isFlush, children }: SheetProps) {
  if (!isOpen) return null;
  return (
    <SheetModal title={title} onClose={() => onClose()}>
      <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="section" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text color="muted">{subtitle}</Text> : null}
        </View>
        <IconButton icon="close" iconSize={20} color="muted" label="Close" onPress={onClose} />
      </View>
      {isFlush ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4 pt-2">
          {children}
        </ScrollView>
      )}
      {footer ? <View className="flex-row gap-3 px-4 pb-4 pt-2">{footer}</View> : null}
    </SheetModal>
  );
}
