import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { showToast } from '@/components/common/toasts';
import { endpoints } from '@/domain/api';
import { isTransientError, toApiError } from '@/services/api/apiError';
import { useSessionActions } from '@/services/session/hooks';

import { CODE_LENGTH, CodeField } from './CodeField';
import { OnboardingScreen, StepHeading } from './OnboardingScreen';
import type { SignInScreenProps } from './signInRoutes';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

function ResendLink({ email }: { email: string }) {
  const { requestCode } = useSessionActions();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode() {
    restartCountdown();
    try {
      await requestCode(email);
      showToast('We sent you a new code');
    } catch (error) {
      showToast(toApiError(error).message, 'error');
    }
  }

  const label = remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code';
  return <TextLink label={label} isDisabled={remainingSeconds > 0} onPress={resendCode} />;
}

export function CodeScreen({ navigation, route }: SignInScreenProps<'Code'>) {
  const { email } = route.params;
  const { verifyCode } = useSessionActions();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);

  async function submitCode(submittedCode: string) {
    const validation = endpoints.verifyCode.body.safeParse({ email, code: submittedCode });
    setErrorMessage(validation.error?.issues[0]?.message);
    if (!validation.success) return;

    setIsVerifying(true);
    try {
      await verifyCode(email, submittedCode);
    } catch (error) {
      const apiError = toApiError(error);
      setErrorMessage(apiError.message);
      if (!isTransientError(apiError)) setCode('');
      setIsVerifying(false);
    }
  }

  function changeCode(nextCode: string) {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  return (
    <OnboardingScreen
      onBack={navigation.goBack}
      footer={<Button label="Verify code" size="large" isLoading={isVerifying} onPress={() => submitCode(code)} />}
    >
      <StepHeading title="Check your e-mail">
        We sent a 6-digit code to <Text variant="title">{email}</Text>. It works for 10 minutes.
      </StepHeading>
      <CodeField value={code} onChange={changeCode} error={errorMessage} />
      <View className="flex-row flex-wrap justify-between gap-6 py-2">
        <ResendLink email={email} />
        <TextLink label="Change e-mail" onPress={navigation.goBack} />
      </View>
    </OnboardingScreen>
  );
}
