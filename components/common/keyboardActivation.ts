import { Platform } from 'react-native';

type KeyEvent = { key: string; preventDefault: () => void };

/** react-native-web activates only buttons on Space. Checkboxes, radio buttons and tabs need these props for it. */
export function getSpaceKeyProps(onActivate: () => void) {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onActivate();
    },
  };
}
