import { ProfileScreen } from '@/components/pages/profile/ProfileScreen';

export function ProfilePage() {
  return <ProfileScreen />;
}
