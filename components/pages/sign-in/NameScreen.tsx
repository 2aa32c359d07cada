import { Button } from '@/components/common/Button';
import { NameField, useNameForm } from '@/components/pages/profile/nameForm';
import { SignOutButton } from '@/components/pages/profile/SignOutButton';
import { toApiError } from '@/services/api/apiError';
import { callApi } from '@/services/api/callApi';
import { useAppDispatch } from '@/services/redux/hooks';
import { useSessionActions } from '@/services/session/hooks';

import { OnboardingScreen, StepHeading } from './OnboardingScreen';

export function NameScreen() {
  const dispatch = useAppDispatch();
  const { refreshSession } = useSessionActions();
  const form = useNameForm('');

  const submitName = form.handleSubmit(async (body) => {
    try {
      await dispatch(callApi('updateProfile', { body }));
      await refreshSession();
    } catch (error) {
      form.setError('displayName', { message: toApiError(error).message });
    }
  });

  const footer = (
    <>
      <Button label="Continue" size="large" isLoading={form.formState.isSubmitting} onPress={submitName} />
      <SignOutButton variant="ghost" size="small" />
    </>
  );

  return (
    <OnboardingScreen footer={footer}>
      <StepHeading title="What’s your name?">Your team sees it on your visits, comments and approvals.</StepHeading>
      <NameField form={form} onSubmit={submitName} />
    </OnboardingScreen>
  );
}
