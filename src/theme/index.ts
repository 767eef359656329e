export const colors = {
  /** Only `text` has enough contrast on the canvas. */
  canvas: '#FF6B53',
  surface: '#FBF5E4',
  surfaceRaised: '#FFFDF6',
  surfaceDisabled: '#E4DCC6',
  /** Also the outline, the shadow and the dark card. */
  text: '#17120F',
  textSecondary: '#5A5047',
  divider: '#DDD3BB',
  primary: '#0A7A3D',
  accent: '#FFC83D',
  error: '#B42318',
  positiveFill: '#C9F0D3',
  warningFill: '#FFE7A3',
  negativeFill: '#FFD5CE',
  infoFill: '#D5E8FF',
} as const;

export type ColorName = keyof typeof colors;

export const categoryColors = {
  solar: '#FFE9A8',
  housing: '#FFDCD2',
  agriculture: '#D3F0D0',
  business: '#D5E8FF',
  education: '#E6DEFF',
  livelihood: '#FFE0BD',
} as const;

export const illustrationColors = {
  leaf: '#5CCB7F',
  soil: '#C98B5A',
  glass: '#8CC4FF',
  cap: '#A995FF',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 14, button: 16, card: 20, featured: 28, full: 999 } as const;

export const outlines = {
  thin: { borderWidth: 1, borderColor: colors.text },
  regular: { borderWidth: 2, borderColor: colors.text },
  featured: { borderWidth: 3, borderColor: colors.text },
} as const;

export const shadows = {
  featured: { boxShadow: `4px 4px 0 ${colors.text}` },
  button: { boxShadow: `3px 3px 0 ${colors.text}` },
} as const;

/** Moves a pressed control onto its shadow. */
export const pressedStyles = {
  shadowed: { boxShadow: 'none', transform: [{ translateX: 3 }, { translateY: 3 }] },
  flat: { opacity: 0.6 },
} as const;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
export const ANIMATION_DURATION_MS = 250;

/** Centres a column and keeps its lines readable on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;
