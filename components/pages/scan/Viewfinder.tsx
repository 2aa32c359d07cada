import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { useDevice } from '@/services/device/context';

type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

const PROBLEMS = {
  denied: {
    title: 'Scanning needs the camera',
    message: 'Allow the camera in your settings, or type the store ID below.',
  },
  unavailable: {
    title: 'The camera could not start',
    message: 'Close other apps that use it, or type the store ID below.',
  },
};

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

function CameraProblem({ status, onRetry }: { status: keyof typeof PROBLEMS; onRetry: () => void }) {
  const { openSettings } = useDevice().links;
  const action = status === 'denied' && openSettings !== null && { label: 'Open settings', onPress: openSettings };
  return (
    <Card className="grow">
      <EmptyState icon="camera" {...PROBLEMS[status]} action={action}>
        <Button label="Try again" variant="ghost" onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}

/** `onScan` fires repeatedly while a code is in view. */
export function Viewfinder({ isSearching, onScan }: { isSearching: boolean; onScan: (value: string) => void }) {
  const { camera } = useDevice();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (status !== 'starting') return;
    camera.requestPermission().then(
      (permission) => setStatus(permission === 'granted' ? 'ready' : 'denied'),
      () => setStatus('unavailable'),
    );
  }, [camera, status]);

  if (status === 'denied' || status === 'unavailable') {
    return <CameraProblem status={status} onRetry={() => setStatus('starting')} />;
  }
  return (
    <View className="min-h-80 grow items-center justify-center gap-6 overflow-hidden rounded-sheet bg-ink p-6 wide:h-[440px]">
      {status === 'ready' && (
        <camera.ScannerView isTorchOn={isTorchOn} onScan={onScan} onError={() => setStatus('unavailable')} />
      )}
      <View className="h-44 w-64 items-center justify-center">
        {CORNER_CLASS_NAMES.map((className) => (
          <View key={className} className={`absolute h-10 w-10 border-brand ${className}`} />
        ))}
        {(isSearching || status === 'starting') && <Spinner color="brand" />}
      </View>
      <View className="rounded-full bg-ink px-4 py-2">
        <Text color="white" className="text-center">
          {isSearching ? 'Looking for this store…' : 'Point at the store’s barcode or QR code'}
        </Text>
      </View>
      {status === 'ready' && (
        <IconButton
          variant="raised"
          icon={isTorchOn ? 'torchOff' : 'torch'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
          className="absolute bottom-4 right-4"
        />
      )}
    </View>
  );
}
