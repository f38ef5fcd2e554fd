/** Design tokens. LOOK.md describes their use. */

const lightColors = {
  background: '#f1f3f6',
  surface: '#ffffff',
  'surface-raised': '#ffffff',
  'surface-selected': '#ffffff',
  border: '#e2e8f0',
  'border-control': '#cbd5e1',
  'border-strong': '#64748b',
  text: '#0f172a',
  'text-muted': '#475569',
  primary: '#e67e22',
  'on-primary': '#0f172a',
  'primary-text': '#a04d0a',
  'primary-fill': '#fef3e8',
  inverse: '#0f172a',
  'on-inverse': '#ffffff',
  neutral: '#334155',
  'neutral-fill': '#e2e8f0',
  success: '#166534',
  'success-fill': '#dcfce7',
  warning: '#854d0e',
  'warning-fill': '#fef3c7',
  danger: '#b91c1c',
  'danger-fill': '#fee2e2',
  info: '#0369a1',
  'info-fill': '#e0f2fe',
  progress: '#8f4509',
  'progress-fill': '#fde8d0',
  ai: '#6d28d9',
  'ai-fill': '#ede9fe',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#121826',
  surface: '#191f2e',
  'surface-raised': '#262e3b',
  'surface-selected': '#566479',
  border: '#36404e',
  'border-control': '#475569',
  'border-strong': '#7c8aa0',
  text: '#eff2f5',
  'text-muted': '#acb6c3',
  primary: '#f0a050',
  'on-primary': '#0f172a',
  'primary-text': '#f0a050',
  'primary-fill': '#3d2610',
  inverse: '#eff2f5',
  'on-inverse': '#0f172a',
  neutral: '#e2e8f0',
  'neutral-fill': '#334155',
  success: '#86efac',
  'success-fill': '#123524',
  warning: '#fcd34d',
  'warning-fill': '#3a2e0b',
  danger: '#fca5a5',
  'danger-fill': '#451a1d',
  info: '#7dd3fc',
  'info-fill': '#0f3247',
  progress: '#fbd0a1',
  'progress-fill': '#4d2c0e',
  ai: '#c4b5fd',
  'ai-fill': '#2f2557',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** A tone is a text colour with the tinted fill that it is readable on. */
export const TONES = {
  neutral: { text: 'neutral', fill: 'neutral-fill' },
  primary: { text: 'primary-text', fill: 'primary-fill' },
  success: { text: 'success', fill: 'success-fill' },
  warning: { text: 'warning', fill: 'warning-fill' },
  danger: { text: 'danger', fill: 'danger-fill' },
  info: { text: 'info', fill: 'info-fill' },
  progress: { text: 'progress', fill: 'progress-fill' },
  ai: { text: 'ai', fill: 'ai-fill' },
} as const satisfies Record<string, { text: ColorToken; fill: ColorToken }>;

export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Large variants have a lower `maxScale`, as in the systems' own non-linear font scaling. */
export const TEXT_VARIANTS = {
  caption: { size: 12, lineHeight: 16, weight: 'medium', letterSpacing: 0, maxScale: 2 },
  secondary: { size: 14, lineHeight: 20, weight: 'regular', letterSpacing: 0, maxScale: 2 },
  body: { size: 16, lineHeight: 24, weight: 'regular', letterSpacing: -0.1, maxScale: 2 },
  heading: { size: 18, lineHeight: 24, weight: 'semibold', letterSpacing: -0.2, maxScale: 1.8 },
  title: { size: 24, lineHeight: 32, weight: 'bold', letterSpacing: -0.5, maxScale: 1.45 },
  amount: { size: 32, lineHeight: 40, weight: 'bold', letterSpacing: -0.8, maxScale: 1.15 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SHADOWS = {
  card: '0 2px 8px rgba(15, 23, 42, 0.05)',
  panel: '0 -8px 18px rgba(15, 23, 42, 0.06)',
  floating: '0 4px 8px rgba(15, 23, 42, 0.2)',
} as const;

export const MAX_CONTENT_WIDTH = 430;
