import { Text } from './Text';

/** The content of a table cell: a value over an optional caption. */
export function TwoLineCell({ text, caption }: { text: string; caption?: string | null }) {
  return (
    <>
      <Text numberOfLines={1}>{text}</Text>
      {caption ? (
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
    </>
  );
}
