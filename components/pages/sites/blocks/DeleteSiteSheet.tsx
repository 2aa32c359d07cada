import { useState } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { showWriteToast } from '@/components/common/toasts';
import { useAppNavigation } from '@/components/layout/navigation';
import type { Site } from '@/domain/api/sites';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { joinDetails } from '@/utils/formatText';

export function DeleteSiteSheet({ site, onClose }: { site: Site; onClose: () => void }) {
  const navigation = useAppNavigation();
  const { submit } = useOutboxWrite('deleteSite');
  const [refusal, setRefusal] = useState<string>();

  async function deleteSite() {
    const details = { title: joinDetails('Delete site', site.storeId), subtitle: site.name, siteId: site.id };
    const result = await submit({ id: site.id, body: {} }, details);
    if (result.status === 'refused') return setRefusal(result.error.message);
    showWriteToast(result, `${site.storeId} deleted`);
    onClose();
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      title={`Delete ${site.storeId}?`}
      message={`${site.name} and its comments will be removed from the project. This cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={deleteSite}
      errorMessage={refusal}
    />
  );
}
