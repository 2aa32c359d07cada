import { View } from 'react-native';

import Storefront from '@/assets/storefront.svg';
import { BrandLogo } from '@/components/common/BrandLogo';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/components/common/useIsWide';
import { shadows } from '@/constants/theme';

function StorefrontIllustration() {
  const isWide = useIsWide();
  return (
    <View aria-hidden className="mb-5 w-full">
      <View className="aspect-[342/236] w-full overflow-hidden rounded-photo">
        <Storefront width="100%" height="100%" />
        <View className="absolute top-[10%] h-[23.5%] w-full items-center justify-center">
          <Text variant={isWide ? 'display' : 'headline'} color="white" allowFontScaling={false}>
            Valley Tea
          </Text>
        </View>
      </View>
      <View
        className="absolute -bottom-5 -right-1.5 flex-row items-center gap-2.5 rounded-card bg-card px-4 py-[11px]"
        style={{ boxShadow: shadows.raised }}
      >
        <View className="h-5 w-5 items-center justify-center rounded-full bg-green-solid">
          <Icon name="check" size={14} color="white" />
        </View>
        <Text variant="label">Deployment approved</Text>
      </View>
    </View>
  );
}

export function Hero() {
  return (
    <View className="w-full max-w-[520px] grow justify-between gap-6 self-center px-6 py-8 wide:justify-center wide:gap-12">
      <BrandLogo size={40} isInverse />
      <StorefrontIllustration />
      <View className="gap-3">
        <Text variant="display" color="white" maxFontSizeMultiplier={1.15}>
          Survey it, install it,{'\n'}get it approved
        </Text>
        <Text variant="title" weight="regular" color="mutedInverse" className="max-w-96">
          Run a signage rollout across all your stores, even where there is no signal.
        </Text>
      </View>
    </View>
  );
}
