import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { FooterButtons } from '@/components/layout/FooterButtons';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { UploadProgress } from '@/components/pages/outbox/UploadProgress';
import { useIsOnline } from '@/services/connection/hooks';
import { useIsDiscarded, useOutboxItem } from '@/services/outbox/hooks';
import type { OutboxItem } from '@/services/outbox/item';
import { useSite } from '@/services/sites/useSite';
import type { VisitFormId } from '@/services/visits/visitDraft';
import { joinDetails } from '@/utils/formatText';

import { getFormTitle } from './visitLabels';

const DISCARDED_STATE: EmptyStateProps = {
  icon: 'delete',
  tone: 'grey',
  title: 'Discarded',
  message: 'This visit was removed from the outbox and was not sent.',
};

function describeDelivery(formId: VisitFormId, item: OutboxItem | undefined, isOnline: boolean): EmptyStateProps {
  const formTitle = getFormTitle(formId);
  if (item?.error) return { icon: 'error', tone: 'red', title: `${formTitle} not sent`, message: item.error.message };
  if (item) {
    const message = isOnline
      ? 'It is saved on this device and sends while the app is open. You can carry on.'
      : 'It is saved on this device and will send when you reconnect.';
    return { icon: 'cloudUpload', tone: 'blue', title: `${formTitle} queued`, message };
  }
  const message = formId.isOutcome
    ? 'The project team has been told. The site stays open for another visit.'
    : 'It is waiting for approval. You will be notified of the decision.';
  return { icon: 'checkCircle', tone: 'green', title: `${formTitle} submitted`, message };
}

/** Follows the outbox item `clientRef`, so a queued visit changes to submitted when it is sent. */
export function VisitConfirmationScreen({ clientRef, ...formId }: VisitFormId & { clientRef: string }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const item = useOutboxItem(clientRef);
  const isDiscarded = useIsDiscarded(clientRef);
  const site = useSite(formId.siteId).data;

  const secondaryButton = item
    ? { label: 'Open outbox', onPress: () => navigation.replace('Outbox') }
    : { label: 'View site', onPress: () => navigation.popTo('Site', { siteId: formId.siteId }) };
  const primaryButton = { label: 'Next site', onPress: () => navigation.popTo('Tabs', { screen: 'MySites' }) };

  return (
    <Screen
      isNarrow
      title={getFormTitle(formId)}
      subtitle={site?.storeId}
      footer={<FooterButtons primary={primaryButton} secondary={secondaryButton} />}
    >
      <View className="grow rounded-card wide:bg-card">
        <EmptyState {...(isDiscarded ? DISCARDED_STATE : describeDelivery(formId, item, isOnline))}>
          {site && (
            <Card className="mt-5 w-full max-w-96 wide:border wide:border-divider">
              <View className="flex-row items-center gap-3">
                <IconTile icon="store" />
                <View className="flex-1">
                  <Text variant="title">{site.name}</Text>
                  <Text variant="caption">{joinDetails(site.storeId, site.city)}</Text>
                </View>
              </View>
              {item && !item.error && item.uploads.length > 0 && <UploadProgress uploads={item.uploads} />}
            </Card>
          )}
        </EmptyState>
      </View>
    </Screen>
  );
}
