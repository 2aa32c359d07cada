@tailwind base;
@tailwind components;
@tailwind utilities;

/* react-native-web marks text with dir="auto". This sizes it inside a row as React Native does on the phone. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

:where(:focus-visible) {
  outline: 2px solid theme('colors.accent');
  outline-offset: 1px;
}
