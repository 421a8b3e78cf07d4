const lightColors = {
  background: '#F5F3FF',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EFFB',
  border: '#E4E1F2',
  borderStrong: '#8A86A8',
  text: '#17153A',
  textMuted: '#5D5A78',
  primary: '#4F46E5',
  primaryTint: '#EAE8FE',
  success: '#047857',
  successTint: '#DCF7EA',
  danger: '#C01A36',
  dangerTint: '#FEE7EA',
  warning: '#955800',
  warningTint: '#FEF1D6',
  info: '#0369A1',
  infoTint: '#DFF1FD',
  neutral: '#5D5A78',
  neutralTint: '#F1EFFB',
  /** Text and icons on any solid tone. */
  onFill: '#FFFFFF',
  heroStart: '#4338CA',
  heroEnd: '#7C3AED',
  onHero: '#FFFFFF',
  onHeroMuted: '#F1EEFF',
  heroShade: 'rgba(15, 11, 30, 0.24)',
  heroHighlight: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(15, 11, 30, 0.55)',
  shadow: 'rgba(67, 56, 202, 0.06)',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#0F0B1E',
  surface: '#1A1533',
  surfaceMuted: '#241E44',
  border: '#302957',
  borderStrong: '#7A74A3',
  text: '#F5F3FF',
  textMuted: '#ABA6C9',
  primary: '#A5B4FC',
  primaryTint: '#2A2560',
  success: '#5EE0A8',
  successTint: '#12352C',
  danger: '#FF9AA8',
  dangerTint: '#431A28',
  warning: '#FBC56B',
  warningTint: '#3D2C12',
  info: '#7DD3FC',
  infoTint: '#12304A',
  neutral: '#ABA6C9',
  neutralTint: '#241E44',
  onFill: '#17153A',
  heroStart: '#312E81',
  heroEnd: '#5B21B6',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0)',
};

export const themes = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

export type Theme = typeof themes.light;
export type ColorName = keyof typeof lightColors;

/** A colour that has a matching `<tone>Tint` background. */
export type Tone =
  'primary' | 'success' | 'danger' | 'warning' | 'info' | 'neutral';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radius = { control: 14, card: 20, sheet: 24, round: 999 };

export const MIN_TARGET_SIZE = 44;
