const navy = {
  ground: '#080a0f',
  bar: '#0c0f18',
  card: '#11162a',
  tint: '#131b39',
  text: '#e2e8f4',
  quiet: '#a9b6d3',
  accent: '#82a6ff',
  border: '#66759a',
  warning: '#ffc14d',
  /** Text on an accent or warning fill. */
  onFill: '#080a0f',
  scrim: '#000000cc',
};

export type Palette = typeof navy;
export type Ink = 'text' | 'quiet' | 'accent' | 'warning' | 'onFill';

export const PALETTES = {
  navy,
  light: {
    ground: '#f4f6fb',
    bar: '#ffffff',
    card: '#ffffff',
    tint: '#e2e9fc',
    text: '#10162a',
    quiet: '#39445f',
    accent: '#0034a8',
    border: '#6b7794',
    warning: '#6b3500',
    onFill: '#ffffff',
    scrim: '#10162ab3',
  },
  yellow: {
    ground: '#000000',
    bar: '#000000',
    card: '#0d0d00',
    tint: '#262200',
    text: '#ffe94d',
    quiet: '#f0dc6e',
    accent: '#ffe94d',
    border: '#ffe94d',
    warning: '#ffb84d',
    onFill: '#000000',
    scrim: '#000000e6',
  },
} satisfies Record<string, Palette>;
