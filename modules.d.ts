/// <reference types="expo/types" />

declare module '*.svg' {
  import type { ComponentType } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const SvgComponent: ComponentType<SvgProps>;
  export default SvgComponent;
}

// The package ships an empty declaration file for this entry point.
declare module 'nativewind/preset' {
  import type { Config } from 'tailwindcss';

  const preset: Partial<Config>;
  export default preset;
}
