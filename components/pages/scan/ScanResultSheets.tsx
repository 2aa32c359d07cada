import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import { isConnectionError } from '@/services/api/apiError';
import { useHasRight } from '@/services/session/hooks';
import { useOfflineProjects } from '@/services/sites/localSites';
import type { StoreIdLookup } from '@/services/sites/useStoreIdLookup';
import { joinDetails } from '@/utils/formatText';

export type ScanResult = StoreIdLookup & { storeId: string };

type ResultSheetProps = { result: ScanResult; onClose: () => void };

export function MatchChoiceSheet({ result: { storeId, matches }, onClose }: ResultSheetProps) {
  const navigation = useAppNavigation();
  return (
    <Sheet isOpen onClose={onClose} title="Choose a project" subtitle={`${storeId} is in ${matches.length} projects`}>
      {matches.map((site) => (
        <ListRow
          key={site.id}
          isFlush
          icon="folder"
          title={site.projectName}
          subtitle={joinDetails(site.name, site.city, site.isCancelled && 'Cancelled')}
          onPress={() => navigation.replace('Site', { siteId: site.id })}
        />
      ))}
    </Sheet>
  );
}

/** `projectId` is the project that was searched. Without one, the member chooses where a new site goes. */
export function NoMatchSheet({ result, projectId, onClose }: ResultSheetProps & { projectId?: string }) {
  const { storeId, isComplete, error } = result;
  const navigation = useAppNavigation();
  const projects = useOfflineProjects();
  const [targetProjectId, setTargetProjectId] = useState(projectId ?? projects.at(0)?.id);
  const canAdd = useHasRight('site.create') && targetProjectId !== undefined;

  const footer = (
    <>
      <Button label="Scan again" variant={canAdd ? 'secondary' : 'primary'} onPress={onClose} className="grow" />
      {canAdd && (
        <Button
          label="Add site"
          icon="add"
          onPress={() => navigation.replace('SiteCreate', { projectId: targetProjectId, storeId })}
          className="grow"
        />
      )}
    </>
  );

  return (
    <Sheet isOpen onClose={onClose} title="No matching site" footer={footer}>
      <Text color="muted" numberOfLines={4}>
        {projectId ? 'No site that you can see in this project' : 'No site that you can see'} has the store ID{' '}
        <Text variant="label">{storeId}</Text>.
      </Text>
      {!isComplete && (
        <Notice
          tone="amber"
          title="Only the sites on this device were searched"
          message={error && !isConnectionError(error) ? error.message : 'Searching the others needs a connection.'}
        />
      )}
      {canAdd && !projectId && (
        <SelectField
          label="Add it to"
          value={targetProjectId}
          onChange={setTargetProjectId}
          options={projects.map(({ id, name, client }) => ({ value: id, label: name, description: client }))}
        />
      )}
    </Sheet>
  );
}
