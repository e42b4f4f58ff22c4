export type ToneName = 'neutral' | 'accent' | 'success' | 'warning' | 'offer' | 'danger';
export type TextColorName = 'text' | 'muted' | 'onAccent' | ToneName;
export type PatternName = 'seigaiha' | 'shippo' | 'uroko' | 'ichimatsu';

export interface ThemeColors {
  isDark: boolean;
  background: string;
  surface: string;
  card: string;
  /** A control that sits above `surface`, such as the selected segment. */
  raised: string;
  border: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  /** The unfilled part of a progress indicator. */
  track: string;
  /** The outline or track of an unselected control; a contrast of 3 or more with `card`. */
  control: string;
  skeleton: string;
  badge: string;
  /** Text and icons on `badge`, on BRAND_COLORS and on photos. */
  onBrand: string;
  backdrop: string;
  shadow: string;
  tones: Record<ToneName, { foreground: string; background: string }>;
}

export const LIGHT_COLORS: ThemeColors = {
  isDark: false,
  background: '#FFFFFF',
  surface: '#F4F6FA',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  border: '#E1E5EE',
  text: '#151925',
  muted: '#5B6478',
  accent: '#2B4FCB',
  onAccent: '#FFFFFF',
  track: '#D9E1FA',
  control: '#8992A6',
  skeleton: '#EDF0F6',
  badge: '#D3362F',
  onBrand: '#FFFFFF',
  backdrop: 'rgba(13, 16, 24, 0.4)',
  shadow: 'rgba(21, 25, 37, 0.14)',
  tones: {
    neutral: { foreground: '#5B6478', background: '#F4F6FA' },
    accent: { foreground: '#2B4FCB', background: '#EBF0FE' },
    success: { foreground: '#11704A', background: '#DFF5E9' },
    warning: { foreground: '#855406', background: '#FDF1D3' },
    offer: { foreground: '#AD3F12', background: '#FFECE1' },
    danger: { foreground: '#B9252B', background: '#FDE7E7' },
  },
};

export const DARK_COLORS: ThemeColors = {
  isDark: true,
  background: '#0D1018',
  surface: '#1C2130',
  card: '#151926',
  raised: '#343C54',
  border: '#2A3042',
  text: '#F1F3F8',
  muted: '#9BA4B8',
  accent: '#93ABFF',
  onAccent: '#0D1018',
  track: '#303B68',
  control: '#646E87',
  skeleton: '#222838',
  badge: '#D3362F',
  onBrand: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  tones: {
    neutral: { foreground: '#9BA4B8', background: '#1C2130' },
    accent: { foreground: '#93ABFF', background: '#1D2750' },
    success: { foreground: '#6FDCA8', background: '#10301F' },
    warning: { foreground: '#F4C766', background: '#372A0B' },
    offer: { foreground: '#FFAE88', background: '#421E0E' },
    danger: { foreground: '#FF9A9D', background: '#43171A' },
  },
};

/** Equal in both schemes. Each has a contrast of 4.5 or more with `onBrand`. */
export const BRAND_COLORS = {
  indigo: '#2B4FCB',
  navy: '#15215B',
  blue: '#1F5FA8',
  green: '#2E7455',
  purple: '#65479B',
  orange: '#B8502A',
  teal: '#17707A',
  crimson: '#A83A5B',
  ochre: '#8C6418',
} as const;

/** Fills of decorative pictures and charts, equal in both schemes. They never carry text. */
export const ILLUSTRATION_COLORS: Record<ToneName, string> = {
  neutral: '#8D97AD',
  accent: '#8CA3F0',
  success: '#4FAE84',
  warning: '#E2A53A',
  offer: '#E98A5C',
  danger: '#E0777B',
};

const COMPANY_COLORS = [
  BRAND_COLORS.blue,
  BRAND_COLORS.green,
  BRAND_COLORS.purple,
  BRAND_COLORS.orange,
  BRAND_COLORS.teal,
  BRAND_COLORS.crimson,
  BRAND_COLORS.ochre,
] as const;
const PATTERN_NAMES = ['seigaiha', 'shippo', 'uroko', 'ichimatsu'] as const;
const AVATAR_TONES = ['accent', 'success', 'offer', 'warning'] as const;
const HASH_MODULUS = 1_000_003;

function selectBySeed<T>(values: readonly [T, ...T[]], seed: string): T {
  const hash = [...seed].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % HASH_MODULUS, 0);
  return values[hash % values.length] ?? values[0];
}

/** The lengths of COMPANY_COLORS and PATTERN_NAMES are coprime, so every combination occurs. */
export function getBrandStyle(seed: string): { color: string; pattern: PatternName } {
  return { color: selectBySeed(COMPANY_COLORS, seed), pattern: selectBySeed(PATTERN_NAMES, seed) };
}

export function getAvatarTone(seed: string): ToneName {
  return selectBySeed(AVATAR_TONES, seed);
}

export function isTextColorName(colors: ThemeColors, name: string): name is TextColorName {
  return name === 'text' || name === 'muted' || name === 'onAccent' || name in colors.tones;
}

export function getTextColor(colors: ThemeColors, name: TextColorName): string {
  return name === 'text' || name === 'muted' || name === 'onAccent'
    ? colors[name]
    : colors.tones[name].foreground;
}
