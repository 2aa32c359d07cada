import { SignOutButton } from '@/components/pages/profile/SignOutButton';
import { OnboardingScreen, StepHeading } from '@/components/pages/sign-in/OnboardingScreen';
import { useSessionActions } from '@/services/session/hooks';

import { CreateOrganisationButton } from './CreateOrganisationButton';
import { OrganisationList } from './OrganisationList';

export function OrganisationPickerScreen() {
  const { selectOrganisation } = useSessionActions();
  const footer = (
    <>
      <CreateOrganisationButton variant="secondary" size="large" />
      <SignOutButton variant="ghost" size="small" />
    </>
  );
  return (
    <OnboardingScreen footer={footer}>
      <StepHeading title="Choose an organisation">You can switch at any time from your profile.</StepHeading>
      <OrganisationList onSelect={selectOrganisation} />
    </OnboardingScreen>
  );
}
