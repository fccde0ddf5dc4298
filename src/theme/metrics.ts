export const GAP = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CORNER = { sm: 6, md: 10, lg: 16, pill: 999 } as const;
export const TARGET = 64;
export const STROKE = 2;
export const SLIDE_MS = 220;

export const TEXT_SIZES = { display: 34, title: 24, body: 20, small: 16 } as const;
export type TextSize = keyof typeof TEXT_SIZES;
