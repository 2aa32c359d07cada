import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { useUser } from '@/services/session/hooks';
import { formatDateTime } from '@/utils/formatDate';
import { formatCoordinates } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

export function LocationDataSheet({ onClose }: { onClose: () => void }) {
  const { lastLocation, lastCheckInAt } = useUser();
  const lastCheckIn = joinDetails(
    lastLocation && formatCoordinates(lastLocation),
    lastCheckInAt && formatDateTime(lastCheckInAt),
  );

  return (
    <Sheet isOpen onClose={onClose} title="Your location data">
      <ListRow
        isFlush
        icon="location"
        title="What is kept"
        subtitle="Where and when you check in, and where a visit’s photos were taken, linked to your name."
      />
      <ListRow
        isFlush
        icon="eye"
        title="Who sees it"
        subtitle="People who can see a site see its check-ins. Those who manage stakeholders also see your last check-in."
      />
      <ListRow
        isFlush
        icon="shield"
        title="No background tracking"
        subtitle="The position that sorts My sites and shows you on the map is not stored."
      />
      <Notice
        tone="grey"
        icon="myLocation"
        title="Your last check-in"
        message={lastCheckIn || 'You have not checked in yet.'}
      />
    </Sheet>
  );
}
