import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { ReportTypingContext, ScrollToViewContext } from './FieldFrame';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';
import { Text } from './Text';
import { useDisclosure } from './useDisclosure';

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

function DiscardPrompt({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  return (
    <View className="gap-3 border-t border-divider p-4">
      <Text role="alert" variant="title">
        Discard what you typed?
      </Text>
      <View className="flex-row gap-3">
        <Button label="Keep editing" variant="secondary" onPress={onKeep} className="grow" />
        <Button label="Discard" variant="destructive" onPress={onDiscard} className="grow" />
      </View>
    </View>
  );
}

function OpenSheet({ onClose, title, subtitle, footer, isFlush, children }: SheetProps) {
  const [hasTypedText, setHasTypedText] = useState(false);
  const discardPrompt = useDisclosure();
  const requestClose = () => (hasTypedText ? discardPrompt.open() : onClose());

  function recordTyping() {
    setHasTypedText(true);
    discardPrompt.close();
  }

  return (
    <SheetModal title={title} onClose={requestClose} isDraggable={!hasTypedText}>
      <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="section" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text color="muted">{subtitle}</Text> : null}
        </View>
        <IconButton icon="close" iconSize={20} color="muted" label="Close" onPress={requestClose} />
      </View>
      <ReportTypingContext value={recordTyping}>
        <ScrollToViewContext value={null}>
          {isFlush ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4 pt-2">
              {children}
            </ScrollView>
          )}
        </ScrollToViewContext>
      </ReportTypingContext>
      {discardPrompt.isOpen && <DiscardPrompt onKeep={discardPrompt.close} onDiscard={onClose} />}
      {footer && !discardPrompt.isOpen ? <View className="flex-row gap-3 px-4 pb-4 pt-2">{footer}</View> : null}
    </SheetModal>
  );
}

/** A bottom sheet on a phone and a dialog in the wide layout. `children` are mounted only while it is open. */
export function Sheet(props: SheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}
