export const colors = {
  page: '#000000',
  card: '#1C1C1E',
  input: '#2C2C2E',
  raised: '#3A3A3C',
  separator: '#38383A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#FFFFFF',
  secondary: '#AEAEB2',
  placeholder: '#98989D',
  /** Too faint as text on `input`. */
  accent: '#0A84FF',
  onAccent: '#000000',
  accentSurface: '#001D33',
  highlight: '#12406E',
  danger: '#FF6961',
  dangerSurface: '#4A1111',
  warning: '#FF9F0A',
  warningSurface: '#332000',
  high: '#FFD60A',
  success: '#30D158',
  successSurface: '#0A2A12',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { input: 12, card: 16, pill: 999 } as const;

export const sizes = {
  touch: 44,
  addButton: 56,
  tabBar: 56,
  snackbar: 48,
  dialog: 360,
  column: 480,
} as const;

/** The strip above the tab bar that the "+" button takes up. */
export const ADD_BUTTON_CLEARANCE = sizes.addButton + spacing.lg + spacing.md;

/** What a list on a tab ends with, so that its last row can rise above a snackbar of three lines. */
export const SNACKBAR_CLEARANCE = ADD_BUTTON_CLEARANCE + sizes.snackbar * 2;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  pageTitle: { fontFamily: fonts.bold, fontSize: 34 },
  headline: { fontFamily: fonts.bold, fontSize: 28 },
  count: { fontFamily: fonts.bold, fontSize: 24 },
  section: { fontFamily: fonts.bold, fontSize: 20 },
  title: { fontFamily: fonts.semibold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  callout: { fontFamily: fonts.regular, fontSize: 15 },
  detail: { fontFamily: fonts.regular, fontSize: 13 },
  caption: { fontFamily: fonts.semibold, fontSize: 13 },
  label: { fontFamily: fonts.semibold, fontSize: 13, textTransform: 'uppercase' },
  tab: { fontFamily: fonts.semibold, fontSize: 11 },
} as const;
