import { TextLink } from '@/components/common/TextLink';
import { useAppNavigation } from '@/components/layout/navigation';

export function RateCardLink({ projectId }: { projectId: string }) {
  const navigation = useAppNavigation();
  return <TextLink label="Rate card" onPress={() => navigation.navigate('RateCard', { projectId })} />;
}
