import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorNotice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useDisclosure } from '@/components/common/useDisclosure';
import { DeleteAccountSheet } from '@/components/pages/profile/DeleteAccountSheet';
import { SignOutButton } from '@/components/pages/profile/SignOutButton';
import { OnboardingScreen } from '@/components/pages/sign-in/OnboardingScreen';
import { toApiError } from '@/services/api/apiError';
import { useSessionActions, useUser } from '@/services/session/hooks';
import { formatTime } from '@/utils/formatDate';

import { CreateOrganisationButton } from './CreateOrganisationButton';

type AccessCheck = { isPending?: boolean; checkedAt?: Date; errorMessage?: string };

export function NoAccessScreen() {
  const { email } = useUser();
  const { refreshSession } = useSessionActions();
  const [check, setCheck] = useState<AccessCheck>({});
  const deleteSheet = useDisclosure();

  async function checkAccess() {
    setCheck({ isPending: true });
    try {
      await refreshSession();
      setCheck({ checkedAt: new Date() });
    } catch (error) {
      setCheck({ errorMessage: toApiError(error).message });
    }
  }

  const footer = (
    <>
      <ErrorNotice message={check.errorMessage} />
      <CreateOrganisationButton size="large" />
      <Button label="Check again" variant="secondary" size="large" isLoading={check.isPending} onPress={checkAccess} />
      <View className="flex-row flex-wrap justify-center">
        <SignOutButton variant="ghost" size="small" />
        <Button label="Delete account" variant="ghost" size="small" onPress={deleteSheet.open} />
      </View>
    </>
  );

  return (
    <OnboardingScreen footer={footer}>
      <EmptyState
        icon="organisation"
        title="No access yet – ask your administrator"
        message={`They need to invite ${email}.`}
      >
        {check.checkedAt && (
          <Text role="status" variant="caption">
            No invitation as of {formatTime(check.checkedAt)}
          </Text>
        )}
      </EmptyState>
      {deleteSheet.isOpen && <DeleteAccountSheet onClose={deleteSheet.close} />}
    </OnboardingScreen>
  );
}
