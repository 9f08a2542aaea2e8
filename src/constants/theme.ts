const SCHEME_INDEPENDENT_COLORS = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  accent: '#FBC02D',
  onAccent: '#111827',
  successSolid: '#15803D',
  dangerSolid: '#B91C1C',
  successIndicator: '#22C55E',
  warningIndicator: '#F59E0B',
  neutralIndicator: '#8A99AF',
  heroHighlight: '#FFFFFF1F',
  // Scanners need dark modules on a light background in both schemes.
  qrForeground: '#111827',
  qrBackground: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEFF5',
  border: '#E5E7EB',
  backdrop: '#0F172A80',
  toast: '#111827',
  text: '#111827',
  textSecondary: '#4B5563',
  textTertiary: '#616B7B',
  info: '#DBEAFE',
  infoText: '#1D4ED8',
  success: '#DCFCE7',
  successText: '#166534',
  warning: '#FEF3C7',
  warningText: '#92400E',
  danger: '#FEE2E2',
  dangerText: '#B91C1C',
  chartBar: '#BFD3FB',
  tintOrange: '#FFEDD5',
  tintYellow: '#FEF3C7',
  tintGreen: '#DCFCE7',
  tintBlue: '#DBEAFE',
  tintViolet: '#EDE9FE',
  tintRose: '#FFE4E6',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#2A374D',
  border: '#334155',
  backdrop: '#020617B3',
  toast: '#3B4A61',
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textTertiary: '#A3B1C6',
  info: '#1E3A6E',
  infoText: '#93C5FD',
  success: '#14432A',
  successText: '#86EFAC',
  warning: '#453411',
  warningText: '#FCD34D',
  danger: '#4C1D1D',
  dangerText: '#FCA5A5',
  chartBar: '#3B5384',
  tintOrange: '#47332A',
  tintYellow: '#443C25',
  tintGreen: '#1F4237',
  tintBlue: '#233A5E',
  tintViolet: '#37335C',
  tintRose: '#4A2C3B',
};

export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  info: { background: 'info', foreground: 'infoText' },
  success: { background: 'success', foreground: 'successText' },
  warning: { background: 'warning', foreground: 'warningText' },
  danger: { background: 'danger', foreground: 'dangerText' },
  accent: { background: 'accent', foreground: 'onAccent' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

/** Every gradient carries `onPrimary` text. */
export const GRADIENTS = {
  primary: ['#2563EB', '#3730A3'],
  success: ['#15803D', '#065F46'],
  warning: ['#B45309', '#7C2D12'],
  danger: ['#B91C1C', '#7F1D1D'],
  neutral: ['#475569', '#273449'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const RADII = { control: 12, card: 16, sheet: 24 };

export const PAGE_MARGIN = 16;
export const MAX_CONTENT_WIDTH = 680;
export const TAB_BAR_HEIGHT = 62;
export const ANIMATION_DURATION_MS = 200;

export const LIST_CONTENT_STYLE = { paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN };
