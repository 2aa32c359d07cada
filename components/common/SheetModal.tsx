import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/constants/theme';

import { ModalLayer } from './ModalLayer';
import { useIsWide } from './useIsWide';

const OPEN_ANIMATION = { duration: 220 };
/** The height of the drag handle, plus a strip of backdrop that stays visible. */
const TOP_MARGIN = 48;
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
        style={{ marginHorizontal: Math.max(0, window.width - layout.formMaxWidth) / 2 }}
      >
        <BottomSheetView>
          <View
            className="bg-card"
            style={{ maxHeight: availableHeight - insets.top - TOP_MARGIN, paddingBottom: insets.bottom }}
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
    <View className="flex-1 items-center justify-center px-4 py-8">
      <Backdrop onPress={onClose} />
      <View className="max-h-full w-full max-w-[480px] overflow-hidden rounded-sheet bg-card px-2 pb-2 pt-4">
        {children}
      </View>
    </View>
  );
}

export function SheetModal({ title, ...panelProps }: PanelProps & { title: string }) {
  const Panel = useIsWide() ? DialogPanel : BottomPanel;
  return (
    <ModalLayer label={title} onRequestClose={panelProps.onClose}>
      <View className="absolute inset-0 bg-black/40" />
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        <Panel {...panelProps} />
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
