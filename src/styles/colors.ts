import type {CategoryColor} from '../types/api.generated';

export interface ColorPair {
  background: string;
  foreground: string;
}

/** The meaning of a badge or a notice. */
export type Tone = 'neutral' | 'warning' | 'success' | 'danger' | 'info';

export const lightColors = {
  header: '#4F46E5',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#E0E7FF',
  onHeaderPlaceholder: 'rgba(255, 255, 255, 0.62)',
  headerCard: 'rgba(255, 255, 255, 0.12)',
  headerCardOutline: 'rgba(255, 255, 255, 0.24)',
  headerPositive: '#34D399',
  headerNegative: '#FCA5A5',
  onHeaderSelection: '#3730A3',
  banner: '#1E1B4B',
  primary: '#4F46E5',
  primaryContainer: '#E0E7FF',
  onPrimaryContainer: '#3730A3',
  primarySurface: '#EEF2FF',
  filledButton: '#4F46E5',
  addButton: '#6366F1',
  approveFill: '#15803D',
  warningFill: '#92400E',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  outline: '#E5E7EB',
  outlineStrong: '#9CA3AF',
  staffLine: '#C7D2FE',
  onSurface: '#1F2937',
  onSurfaceVariant: '#6B7280',
  income: '#15803D',
  expense: '#DC2626',
  error: '#DC2626',
  chartIncome: '#10B981',
  chartExpense: '#F87171',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  paper: '#FFFFFF',
  viewerBackground: '#030712',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...lightColors,
  header: '#312E81',
  primary: '#A5B4FC',
  primaryContainer: '#312E81',
  onPrimaryContainer: '#E0E7FF',
  primarySurface: '#1E1B4B',
  warningFill: '#B45309',
  background: '#111827',
  surface: '#1F2937',
  outline: '#374151',
  outlineStrong: '#6B7280',
  staffLine: '#3730A3',
  onSurface: '#F9FAFB',
  onSurfaceVariant: '#9CA3AF',
  income: '#4ADE80',
  expense: '#F87171',
  error: '#F87171',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const lightTones: Record<Tone, ColorPair> = {
  neutral: {background: '#F3F4F6', foreground: '#4B5563'},
  warning: {background: '#FEF3C7', foreground: '#92400E'},
  success: {background: '#DCFCE7', foreground: '#166534'},
  danger: {background: '#FEE2E2', foreground: '#991B1B'},
  info: {background: '#E0E7FF', foreground: '#3730A3'},
};

export const darkTones: Record<Tone, ColorPair> = {
  neutral: {background: '#374151', foreground: '#E5E7EB'},
  warning: {background: '#451A03', foreground: '#FCD34D'},
  success: {background: '#052E16', foreground: '#86EFAC'},
  danger: {background: '#450A0A', foreground: '#FCA5A5'},
  info: {background: '#312E81', foreground: '#E0E7FF'},
};

/** Pairs `foreground` with itself at 14% opacity. */
function createTint(foreground: string): ColorPair {
  return {foreground, background: `${foreground}24`};
}

export const lightTints: Record<CategoryColor, ColorPair> = {
  green: createTint('#059669'),
  blue: createTint('#2563EB'),
  teal: createTint('#0D9488'),
  amber: createTint('#D97706'),
  violet: createTint('#7C3AED'),
  pink: createTint('#BE185D'),
  sky: createTint('#0284C7'),
  orange: createTint('#EA580C'),
  indigo: createTint('#4F46E5'),
  gray: createTint('#6B7280'),
};

/** Pairs a pale `foreground` with the light theme's colour at 30% opacity. */
function createDarkTint(name: CategoryColor, foreground: string): ColorPair {
  return {foreground, background: `${lightTints[name].foreground}4D`};
}

export const darkTints: Record<CategoryColor, ColorPair> = {
  green: createDarkTint('green', '#6EE7B7'),
  blue: createDarkTint('blue', '#93C5FD'),
  teal: createDarkTint('teal', '#5EEAD4'),
  amber: createDarkTint('amber', '#FCD34D'),
  violet: createDarkTint('violet', '#C4B5FD'),
  pink: createDarkTint('pink', '#F9A8D4'),
  sky: createDarkTint('sky', '#7DD3FC'),
  orange: createDarkTint('orange', '#FDBA74'),
  indigo: createDarkTint('indigo', '#A5B4FC'),
  gray: createDarkTint('gray', '#D1D5DB'),
};

/** These are darker than `lightTints`, because initials are text and need 4.5:1 contrast. */
export const lightAvatarTints = [
  '#4338CA',
  '#9D174D',
  '#115E59',
  '#92400E',
  '#075985',
  '#6D28D9',
].map(createTint);

export const darkAvatarTints = [
  darkTints.indigo,
  darkTints.pink,
  darkTints.teal,
  darkTints.amber,
  darkTints.sky,
  darkTints.violet,
];

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.08)',
  raised: '0 6px 16px rgba(79, 70, 229, 0.32)',
  toast: '0 6px 20px rgba(17, 24, 39, 0.28)',
};
