import type { Action } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { joinClassNames } from '@/components/common/classNames';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';

export type MapMessageProps = { text: string; action?: Action; className?: string };

export function MapMessage({ text, action, className }: MapMessageProps) {
  return (
    <Card className={joinClassNames('flex-row items-center justify-between', className)}>
      <Text role="status" className="shrink">
        {text}
      </Text>
      {action && <TextLink {...action} />}
    </Card>
  );
}
