export const colors = {
  primary: '#008080',
  primaryDark: '#006666',
  primaryDarker: '#005252',
  /** For icons and bars only: its contrast on white is too low for text. */
  accent: '#23A2A4',
  tint: '#E4F1EF',
  tintDark: '#D2E8E4',
  background: '#EFF5F5',
  surface: '#FFFFFF',
  text: '#1F2D33',
  textSecondary: '#55636C',
  textOnDark: '#FFFFFF',
  divider: '#E6EDEC',
  inputBorder: '#7C8C93',
  offlineBanner: '#36454F',
  backdrop: 'rgba(31, 45, 51, 0.55)',
  shadow: 'rgba(31, 45, 51, 0.1)',
  star: '#F5B120',
  starOutline: '#C77F00',
  info: '#0B6176',
  infoBackground: '#E3F6FB',
  success: '#1B6B22',
  successBackground: '#DFF6DC',
  warning: '#7A5600',
  warningBackground: '#FEF6E2',
  danger: '#B3261E',
  dangerBackground: '#FDECEA',
  neutral: '#4A5260',
  neutralBackground: '#ECECEC',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export type Tone =
  'brand' | 'info' | 'success' | 'warning' | 'danger' | 'neutral';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const tones: Record<Tone, ColorPair> = {
  brand: { foreground: 'primaryDark', background: 'tint' },
  info: { foreground: 'info', background: 'infoBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
  neutral: { foreground: 'neutral', background: 'neutralBackground' },
};
