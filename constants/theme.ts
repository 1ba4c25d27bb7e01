import type { TextStyle } from 'react-native';

/** `danger` and `warning` mean severity and nothing else. */
export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'success';

interface ToneColors {
  text: string;
  /** The background behind `text`. */
  tint: string;
  /** Progress bars and other marks that carry no text. */
  mark: string;
}

export interface Palette {
  page: string;
  card: string;
  field: string;
  border: string;
  outline: string;
  scrim: string;
  text: Record<'primary' | 'supporting' | 'tertiary' | 'onFill', string>;
  /** Backgrounds for `text.onFill`. */
  fill: Record<'accent' | 'danger' | 'toast' | 'translucent' | 'overPhoto', string>;
  chartBar: string;
  tones: Record<Tone, ToneColors>;
}

const fill: Palette['fill'] = {
  accent: '#345bff',
  danger: '#b91c1c',
  toast: '#252838',
  translucent: '#ffffff29',
  overPhoto: '#252838d9',
};

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#f8f9fa',
    card: '#ffffff',
    field: '#f3f4f6',
    border: '#e5e7eb',
    outline: '#858c99',
    scrim: '#05050980',
    text: { primary: '#0a0a0a', supporting: '#4b5563', tertiary: '#666d7a', onFill: '#ffffff' },
    fill,
    chartBar: '#b8c6ff',
    tones: {
      neutral: { text: '#4b5563', tint: '#f3f4f6', mark: '#858c99' },
      accent: { text: '#2a4be0', tint: '#e3e9ff', mark: '#345bff' },
      danger: { text: '#b91c1c', tint: '#fee2e2', mark: '#ef4444' },
      warning: { text: '#92400e', tint: '#fef3c7', mark: '#f59e0b' },
      success: { text: '#047857', tint: '#d1fae5', mark: '#10b981' },
    },
  },
  dark: {
    page: '#050509',
    card: '#11131a',
    field: '#1a1d28',
    border: '#252838',
    outline: '#646b80',
    scrim: '#000000b3',
    text: { primary: '#ffffff', supporting: '#9ca3af', tertiary: '#8b93a3', onFill: '#ffffff' },
    fill,
    chartBar: '#1d2c6a',
    tones: {
      neutral: { text: '#9ca3af', tint: '#1a1d28', mark: '#646b80' },
      accent: { text: '#8ba2ff', tint: '#182148', mark: '#345bff' },
      danger: { text: '#f87171', tint: '#2a0a0a', mark: '#ef4444' },
      warning: { text: '#fbbf24', tint: '#2a1f00', mark: '#f59e0b' },
      success: { text: '#34d399', tint: '#06281f', mark: '#34d399' },
    },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const PAGE_INSET = spacing.xl;
export const CARD_GAP = spacing.md;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 6px 16px rgba(5, 5, 9, 0.25)';

export const radius = {
  field: 10,
  tile: 12,
  button: 14,
  card: 16,
  vehicleCard: 20,
  sheet: 24,
  pill: 999,
} as const;

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  figure: { fontSize: 40, lineHeight: 46, fontWeight: '900', letterSpacing: -1, ...tabularFigures },
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: '900', letterSpacing: -0.5 },
  screenTitle: { fontSize: 22, lineHeight: 28, fontWeight: '900', letterSpacing: -0.3 },
  stat: { fontSize: 20, lineHeight: 26, fontWeight: '900', ...tabularFigures },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  amount: { fontSize: 16, lineHeight: 21, fontWeight: '700', ...tabularFigures },
  input: { fontSize: 16 },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  notice: { fontSize: 14, lineHeight: 21, fontWeight: '500' },
  action: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  detail: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
