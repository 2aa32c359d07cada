// The design tokens. tailwind.config.ts and the server's reports read this file too, so it imports nothing.

export const colors = {
  primary: '#134686',
  accent: '#0F6CBD',
  brand: '#F5A623',
  page: '#F2F5F8',
  card: '#FFFFFF',
  /** Table headers, hovered rows and the tab bar. */
  subtle: '#F8FAFC',
  /** The background of the map's grid. */
  map: '#EDF1F6',
  tint: '#EAF5FF',
  tile: '#DFEFFF',
  /** The background of progress bars, segmented tabs and skeletons. */
  track: '#E3E8EF',
  ink: '#242424',
  muted: '#5F6B7A',
  /** Secondary text on a `primary` background. */
  mutedInverse: '#CFE0F5',
  divider: '#E1E6EC',
  /** The border of inputs and chips. */
  input: '#CBD4DF',
  /** The offline banner and toasts. */
  banner: '#3A414B',
  danger: '#B10E1C',
  warning: '#7A5A00',
  success: '#0B6B38',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** `background` and `text` are for badges; `solid` is for bars, dots and map pins. */
export const tones = {
  grey: { background: '#EAEDF0', text: '#4A5565', solid: '#A9B4C2' },
  blue: { background: colors.tile, text: '#0B5CA3', solid: '#5AA9F0' },
  navy: { background: '#DDE5F5', text: colors.primary, solid: colors.primary },
  amber: { background: '#FFF3CD', text: colors.warning, solid: colors.brand },
  green: { background: '#DFF6E7', text: colors.success, solid: '#11AC59' },
  red: { background: '#FDE7E9', text: colors.danger, solid: '#D92D3A' },
} as const;

export type Tone = keyof typeof tones;

export const fonts = { regular: 'Roboto_400Regular', medium: 'Roboto_500Medium', bold: 'Roboto_700Bold' } as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  title: { fontSize: 16, lineHeight: 22 },
  section: { fontSize: 20, lineHeight: 26 },
  headline: { fontSize: 24, lineHeight: 30 },
  display: { fontSize: 30, lineHeight: 38 },
} as const;

export const radii = { badge: 6, photo: 8, card: 12, sheet: 24 } as const;

export const shadows = {
  card: '0px 1px 6px rgba(19, 70, 134, 0.06)',
  raised: '0px 1px 4px rgba(36, 36, 36, 0.2)',
  floating: '0px 4px 14px rgba(19, 70, 134, 0.28)',
} as const;

export const layout = {
  wideBreakpoint: 900,
  sidebarWidth: 240,
  formMaxWidth: 640,
  pagePadding: 16,
  cardGap: 12,
  floatingButtonClearance: 72,
} as const;
