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

/* A focusable scroll view fills a parent that would clip its outline. */
:where([tabindex='0']:not([role], input, textarea):focus-visible) {
  outline-offset: -2px;
}

body {
  background-color: theme('colors.page');
}

/* Shown until the bundle has loaded and rendered. */
#root:empty::before {
  @apply m-auto h-8 w-8 animate-spin rounded-full border-[3px] border-input border-t-primary content-[''];
}
