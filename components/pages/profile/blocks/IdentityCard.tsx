import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { showWriteToast } from '@/components/common/toasts';
import { useDisclosure } from '@/components/common/useDisclosure';
import { OrganisationSheet } from '@/components/pages/organisations/OrganisationSheet';
import { NameField, useNameForm } from '@/components/pages/profile/nameForm';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useMember, useSession, useUser } from '@/services/session/hooks';
import { joinDetails } from '@/utils/formatText';

function NameSheet({ onClose }: { onClose: () => void }) {
  const user = useUser();
  const { submit, isSubmitting } = useOutboxWrite('updateProfile');
  const form = useNameForm(user.displayName ?? '');

  const saveName = form.handleSubmit(async (body) => {
    const result = await submit({ body }, { title: 'Name change', subtitle: body.displayName, targetIds: [user.id] });
    if (result.status === 'refused') return form.setError('displayName', { message: result.error.message });
    onClose();
    showWriteToast(result, 'Name changed');
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Change your name"
      footer={<Button label="Save" isLoading={isSubmitting} onPress={saveName} className="grow" />}
    >
      <NameField form={form} onSubmit={saveName} />
    </Sheet>
  );
}

export function IdentityCard() {
  const user = useUser();
  const member = useMember();
  const { memberships } = useSession();
  const nameSheet = useDisclosure();
  const organisationSheet = useDisclosure();
  const canSwitch = memberships.length > 1 || user.canCreateOrganisation;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={user.displayName ?? user.email} size={56} />
        <View className="flex-1">
          <Text variant="section" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text color="muted" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
          <QueuedBadge targetId={user.id} />
        </View>
        <IconButton icon="edit" variant="tile" label="Change name" onPress={nameSheet.open} className="-mr-1" />
      </View>
      <Divider />
      <ListRow
        isFlush
        icon="organisation"
        title={member.orgName}
        subtitle={joinDetails(member.roleName, member.vendorName)}
        trailing={
          canSwitch && (
            <TextLink label="Switch" accessibilityLabel="Switch organisation" onPress={organisationSheet.open} />
          )
        }
      />
      {nameSheet.isOpen && <NameSheet onClose={nameSheet.close} />}
      <OrganisationSheet isOpen={organisationSheet.isOpen} onClose={organisationSheet.close} />
    </Card>
  );
}
