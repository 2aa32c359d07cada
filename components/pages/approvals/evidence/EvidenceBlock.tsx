import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/components/common/useIsWide';

const WIDE_LAYOUTS = {
  panel: 'gap-2.5 rounded-card border border-divider p-4',
  full: 'w-full gap-2.5',
  // Two in succession share a row, and one alone fills it.
  half: 'min-w-64 grow basis-2/5 gap-2.5',
};

type EvidenceBlockProps = {
  title: string;
  summary?: string;
  wideLayout?: keyof typeof WIDE_LAYOUTS;
  children: ReactNode;
};

/** A card on the phone. In the wide layout the review pane is already a card. */
export function EvidenceBlock({ title, summary, wideLayout = 'panel', children }: EvidenceBlockProps) {
  const isWide = useIsWide();
  const content = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={3} variant="title" className="shrink">
          {title}
        </Text>
        {summary ? (
          <Text variant={isWide ? 'body' : 'caption'} color="muted">
            {summary}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
  return isWide ? <View className={WIDE_LAYOUTS[wideLayout]}>{content}</View> : <Card>{content}</Card>;
}
