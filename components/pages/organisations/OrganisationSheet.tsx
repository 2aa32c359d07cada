import { Sheet, type SheetProps } from '@/components/common/Sheet';
import { useSessionExit } from '@/components/layout/useSessionExit';
import { useMember } from '@/services/session/hooks';

import { CreateOrganisationButton } from './CreateOrganisationButton';
import { OrganisationList } from './OrganisationList';

export function OrganisationSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const member = useMember();
  const { switchOrganisation } = useSessionExit();

  function selectOrganisation(orgId: string) {
    onClose();
    if (orgId !== member.orgId) switchOrganisation(orgId);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Your organisations">
      <OrganisationList onSelect={selectOrganisation} />
      <CreateOrganisationButton variant="secondary" />
    </Sheet>
  );
}
