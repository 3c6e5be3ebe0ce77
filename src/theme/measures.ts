export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const corners = {
  input: 10,
  button: 12,
  card: 16,
  lead: 20,
  sheet: 26,
  round: 999,
} as const;

export const sizes = {
  /** The least that a thumb can hit. */
  tap: 44,
  control: 52,
  verdict: 68,
  thumbnail: 52,
  bar: 5,
  border: 1.5,
  banner: 128,
  picture: 280,
  smallFan: 120,
  largeFan: 170,
  figure: 200,
  /** Below this height, screens drop what is only nice to have. */
  shortScreen: 640,
  /** Only very large text brings a screen below this. Rows then wrap, and footers scroll. */
  crampedScreen: 500,
  /** Below this width, buttons that share a row lose their icons or stack. */
  narrowScreen: 360,
} as const;

export const iconSizes = { sm: 14, md: 18, lg: 22, xl: 32 } as const;

export const faceSizes = { sm: 32, md: 40, lg: 96 } as const;
