export type ColorScheme = 'dark' | 'light';

export type ThemePreference = ColorScheme | 'system';

/** The meaning of a status. `muted` is for inactive records, such as drafts. */
export type Tone = 'good' | 'waiting' | 'bad' | 'neutral' | 'muted';

const ACCENT = '#62C268';

const pastels = {
  blue: '#9BD4F5',
  pink: '#F9C9D4',
  teal: '#7FDCC8',
  yellow: '#FFDD8F',
  purple: '#CDBDF7',
  orange: '#FFC2A1',
};

export type Pastel = keyof typeof pastels;

const brightTones = {
  good: ACCENT,
  waiting: '#FFA500',
  bad: '#FF7A7A',
  neutral: '#7CC4F5',
};

const darkColors = {
  page: '#000000',
  text: '#FFFFFF',
  muted: '#B3B3B3',
  ...brightTones,
  accent: ACCENT,
  /** Labels and icons on `accent`, `punchOut` and the pastels. */
  onAccent: '#000000',
  card: '#1C1C1C',
  dayCard: '#272727',
  dayCardBorder: '#272727',
  tile: '#101010',
  input: '#222222',
  avatar: '#333333',
  dialog: '#141414',
  backdrop: '#000000B3',
  tabBar: '#111111',
  tabBarEdge: '#363636',
  punchOut: '#FFFFFF',
  divider: '#444444',
  /** Tones for bars, rings and stripes; too light for text on a light page. */
  fills: { ...brightTones, muted: '#444444' },
  pastels,
};

export type Colors = typeof darkColors;

const lightColors: Colors = {
  page: '#FFFFFF',
  text: '#000000',
  muted: '#5F5F5F',
  good: '#256B29',
  waiting: '#8A5200',
  bad: '#B71C1C',
  neutral: '#0F5C9C',
  accent: ACCENT,
  onAccent: '#000000',
  card: '#F6F6F6',
  dayCard: '#FFFFFF',
  dayCardBorder: '#E0E0E0',
  tile: '#F6F6F6',
  input: '#F1F1F1',
  avatar: '#E6E6E6',
  dialog: '#FFFFFF',
  backdrop: '#00000080',
  tabBar: '#F5F5F5',
  tabBarEdge: '#C6C6C6',
  punchOut: '#D6D6D6',
  divider: '#E0E0E0',
  fills: { ...brightTones, muted: '#E0E0E0' },
  pastels,
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  dark: darkColors,
  light: lightColors,
};

/** Returns `hexColor` (`#RRGGBB`) at 12% opacity. */
export function toTint(hexColor: string): string {
  return `${hexColor}1F`;
}
