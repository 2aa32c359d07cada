import { Platform } from 'react-native';

import type { Action } from '@/components/common/Button';
import { useAppNavigation } from '@/components/layout/navigation';
import type { Project } from '@/domain/api/projects';
import { hasRight } from '@/domain/rights';
import { useMember } from '@/services/session/hooks';

import { getClosedReason } from './disabledReasons';

export function useSiteCreationActions(project: Project): Record<'importAction' | 'addAction', Action | false> {
  const navigation = useAppNavigation();
  const member = useMember();
  const disabledReason = getClosedReason(project);

  return {
    importAction: Platform.OS === 'web' &&
      hasRight(member, 'site.import') && {
        label: 'Import sites',
        icon: 'upload',
        disabledReason,
        onPress: () => navigation.navigate('SiteImport', { projectId: project.id }),
      },
    addAction: hasRight(member, 'site.create') && {
      label: 'Add site',
      icon: 'add',
      disabledReason,
      onPress: () => navigation.navigate('SiteCreate', { projectId: project.id }),
    },
  };
}
