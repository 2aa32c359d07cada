import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormFields';
import { endpoints } from '@/domain/api';
import { toApiError } from '@/services/api/apiError';
import { useSessionActions } from '@/services/session/hooks';

import { OnboardingScreen, StepHeading } from './OnboardingScreen';
import type { SignInScreenProps } from './signInRoutes';

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>) {
  const { requestCode } = useSessionActions();
  const form = useForm({ resolver: zodResolver(endpoints.requestCode.body), defaultValues: { email: '' } });

  const submitEmail = form.handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      navigation.navigate('Code', { email });
    } catch (error) {
      form.setError('email', { message: toApiError(error).message });
    }
  });
  const { isSubmitting } = form.formState;

  return (
    <OnboardingScreen
      onBack={navigation.goBack}
      footer={<Button label="Send code" size="large" isLoading={isSubmitting} onPress={submitEmail} />}
    >
      <StepHeading title="What’s your e-mail?">Use the address on your invitation.</StepHeading>
      <FormTextField
        form={form}
        name="email"
        label="E-mail address"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : () => submitEmail()}
      />
    </OnboardingScreen>
  );
}
