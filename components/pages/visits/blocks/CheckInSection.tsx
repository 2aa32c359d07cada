import { isToday } from 'date-fns/isToday';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FieldFrame } from '@/components/common/FieldFrame';
import { FormTextField } from '@/components/common/FormFields';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { useCheckIn } from '@/components/pages/visits/useCheckIn';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import { tones } from '@/constants/theme';
import { MAX_ACCURACY_M } from '@/domain/approvalFlags';
import { isDistantCheckIn } from '@/domain/geo';
import { getCheckInDistanceM } from '@/domain/visits';
import type { PositionFailure } from '@/services/device/freshPosition';
import type { DraftCheckIn } from '@/services/visits/visitDraft';
import { formatShortDate, formatTime } from '@/utils/formatDate';
import { formatDistance } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { PermissionNotice } from './PermissionNotice';

const FAILURE_TEXTS = {
  services_off: { title: 'Location is turned off', message: 'Turn on location in your phone’s settings, then retry.' },
  timeout: { title: 'Couldn’t find your position in time', message: 'Move outdoors or near a window, then retry.' },
};

const PERMISSION_TEXTS = {
  permission_denied: { title: 'Location is required to check in', permissionName: 'location' },
  approximate_only: { title: 'Precise location is required to check in', permissionName: 'precise location' },
};

function FailureNotice({ failure }: { failure: PositionFailure }) {
  if (failure === 'permission_denied' || failure === 'approximate_only') {
    return <PermissionNotice {...PERMISSION_TEXTS[failure]} purpose="It shows that you were at the store." />;
  }
  return <Notice tone="amber" icon="locationOff" {...FAILURE_TEXTS[failure]} />;
}

type CheckInSummaryProps = {
  checkIn: DraftCheckIn;
  distanceM: number | null;
  isLocating: boolean;
  onRepeat: () => void;
};

function CheckInSummary({ checkIn: { checkInAt, accuracyM }, distanceM, isLocating, onRepeat }: CheckInSummaryProps) {
  const tone = isDistantCheckIn(distanceM) || (accuracyM ?? 0) > MAX_ACCURACY_M ? 'amber' : 'green';
  const day = isToday(checkInAt) ? '' : `on ${formatShortDate(checkInAt)} `;
  const details = joinDetails(
    distanceM === null ? 'This site has no pin yet' : `${formatDistance(distanceM)} from the site`,
    accuracyM ? `accurate to ${formatDistance(accuracyM)}` : null,
  );
  return (
    <View className="flex-row items-center rounded-card pr-1" style={{ backgroundColor: tones[tone].background }}>
      <View className="-mr-3 flex-1">
        <Notice tone={tone} title={`Checked in ${day}at ${formatTime(checkInAt)}`} message={details} />
      </View>
      <View className="w-11 items-center">
        {isLocating ? (
          <Spinner />
        ) : (
          <IconButton
            icon="refresh"
            iconSize={20}
            color={tone === 'green' ? 'success' : 'warning'}
            label="Check in again"
            onPress={onRepeat}
          />
        )}
      </View>
    </View>
  );
}

function getButtonLabel(isLocating: boolean, failure: PositionFailure | null): string {
  if (isLocating) return 'Finding your position…';
  return failure ? 'Retry' : 'Check in';
}

export function CheckInSection() {
  const { site, form } = useVisitForm();
  const {
    field: { value: checkIn, onChange, ref },
    fieldState: { error },
    formState: { errors },
  } = useController({ control: form.control, name: 'checkIn' });
  const { recordCheckIn, isLocating, failure, refusal } = useCheckIn(onChange);
  const distanceM = checkIn && getCheckInDistanceM(site, checkIn.checkInPoint);

  return (
    <>
      <FieldFrame ref={ref} error={error?.message}>
        {checkIn ? (
          <CheckInSummary checkIn={checkIn} distanceM={distanceM} isLocating={isLocating} onRepeat={recordCheckIn} />
        ) : (
          <Card>
            <View className="flex-row items-center gap-3">
              <IconTile icon="location" />
              <View className="flex-1">
                <Text variant="title">At the store?</Text>
                <Text variant="caption">This records your position and the time.</Text>
              </View>
            </View>
            {failure && <FailureNotice failure={failure} />}
            <Button
              icon="myLocation"
              label={getButtonLabel(isLocating, failure)}
              isLoading={isLocating}
              onPress={recordCheckIn}
            />
          </Card>
        )}
      </FieldFrame>
      {checkIn && failure && <FailureNotice failure={failure} />}
      <ErrorNotice message={refusal} />
      {(isDistantCheckIn(distanceM) || errors.distanceReason) && (
        <FormTextField
          multiline
          form={form}
          name="distanceReason"
          label="Reason for the distance"
          placeholder="For example, the store has moved"
          hint="The approver sees this with your check-in."
        />
      )}
    </>
  );
}
