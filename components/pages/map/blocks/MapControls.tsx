import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { MAX_ZOOM, MIN_ZOOM } from '@/services/device/map/camera';

type MapControlsProps = {
  zoom: number;
  isLocating: boolean;
  onZoomChange: (zoom: number) => void;
  onFitSites: () => void;
  onLocate: () => void;
};

export function MapControls({ zoom, isLocating, onZoomChange, onFitSites, onLocate }: MapControlsProps) {
  return (
    <View className="absolute bottom-4 right-4 z-10 gap-2">
      <IconButton
        variant="raised"
        icon="add"
        label="Zoom in"
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoomChange(zoom + 1)}
      />
      <IconButton
        variant="raised"
        icon="subtract"
        label="Zoom out"
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => onZoomChange(zoom - 1)}
      />
      <IconButton variant="raised" icon="zoomFit" label="Fit all sites" onPress={onFitSites} />
      <IconButton
        variant="raised"
        icon="myLocation"
        label="Show my location"
        isDisabled={isLocating}
        onPress={onLocate}
      />
    </View>
  );
}
