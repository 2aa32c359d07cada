import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { Text } from '@/components/common/Text';

type FooterButtonsProps = {
  primary?: ButtonProps | false | null;
  secondary?: ButtonProps | false | null;
  note?: string;
};

function FooterButton({ disabledReason, isDisabled, ...buttonProps }: ButtonProps) {
  return <Button {...buttonProps} isDisabled={isDisabled || Boolean(disabledReason)} />;
}

/** The content of a screen's `footer`. A button's `disabledReason` is displayed in place of `note`. */
export function FooterButtons({ primary, secondary, note }: FooterButtonsProps) {
  const caption = (primary && primary.disabledReason) || (secondary && secondary.disabledReason) || note;
  return (
    <View className="gap-2 wide:flex-row wide:items-center wide:justify-end wide:gap-3">
      {caption ? (
        <Text color="muted" className="shrink text-center wide:text-right">
          {caption}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap-reverse gap-x-3 gap-y-2">
        {secondary && <FooterButton variant="secondary" className="grow wide:grow-0" {...secondary} />}
        {primary && <FooterButton className="shrink grow-[8] wide:grow-0" {...primary} />}
      </View>
    </View>
  );
}
