import { View } from 'react-native';

import { Text } from './Text';

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const words = [firstWord, ...otherWords.slice(-1)];
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

/** Decorative: display `name` beside it. */
export function Avatar({ name, size = 24 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-navy-background"
      style={{ width: size, height: size }}
    >
      <Text
        weight="medium"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.4), lineHeight: size }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
