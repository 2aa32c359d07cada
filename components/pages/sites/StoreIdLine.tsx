import { Text } from '@/components/common/Text';

/** For example "ST-101 · Pune", with the store ID emphasised. */
export function StoreIdLine({ storeId, detail }: { storeId: string; detail: string }) {
  return (
    <Text color="muted" numberOfLines={1} className="shrink">
      <Text variant="label" color="accent">
        {storeId}
      </Text>
      {detail ? ` · ${detail}` : null}
    </Text>
  );
}
