import { type ReactNode, use, useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ScrollToViewContext } from '@/components/common/FieldFrame';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { PhotoImage } from '@/components/common/PhotoImage';
import { Text } from '@/components/common/Text';
import type { PhotoLocation } from '@/components/common/usePhotoSource';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';

type ElementCardProps = {
  index: number;
  title: string;
  summary: string;
  coverPhoto?: PhotoLocation;
  isComplete: boolean;
  /** The element's fields, which are mounted only while it is expanded. */
  children: ReactNode;
};

function ExpandedCard({ children }: Pick<ElementCardProps, 'children'>) {
  const { scrollsIntoView } = useVisitForm().expansion;
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!scrollsIntoView) return;
    // The scroll view has its new content height on the next frame.
    const frameId = requestAnimationFrame(() => viewRef.current && scrollToView?.(viewRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [scrollsIntoView, scrollToView]);

  return (
    <View ref={viewRef} collapsable={false}>
      <Card>{children}</Card>
    </View>
  );
}

/** One item of the form's accordion. */
export function ElementCard({ index, title, summary, coverPhoto, isComplete, children }: ElementCardProps) {
  const { form, expansion, expandElement } = useVisitForm();
  const { isSubmitted } = useFormState({ control: form.control });
  if (expansion.index === index) return <ExpandedCard>{children}</ExpandedCard>;

  return (
    <Card
      accessibilityLabel={`${title}, ${isComplete ? 'complete' : 'incomplete'}`}
      onPress={() => expandElement(index)}
    >
      <View className="flex-row items-center gap-3">
        {coverPhoto ? (
          <PhotoImage photo={coverPhoto} className="h-11 w-11" />
        ) : (
          <IconTile icon="ruler" tone="grey" size={44} />
        )}
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{summary}</Text>
        </View>
        {isComplete ? (
          <Icon name="checkCircleFilled" size={22} color="success" />
        ) : (
          <View>
            <Badge label="Incomplete" tone={isSubmitted ? 'red' : 'grey'} />
          </View>
        )}
      </View>
    </Card>
  );
}
