export type Scheme = 'light' | 'dark';

// The match, the sign-in banner and anything over a picture look the same in both schemes.
const fixed = {
  celebration: '#0E6B57',
  onCelebration: '#FFFFFF',
  celebrationFill: 'rgba(0, 0, 0, 0.22)',
  onPicture: '#FFFFFF',
  onPictureFaint: 'rgba(255, 255, 255, 0.45)',
  pictureShade: 'rgba(0, 0, 0, 0.6)',
  backdrop: 'rgba(8, 12, 11, 0.55)',
};

const light = {
  ...fixed,
  page: '#F8F7F4',
  card: '#FFFFFF',
  quiet: '#EFEDE8',
  outline: '#858D89',
  text: '#1A1F1D',
  secondary: '#5D6562',
  brand: '#0E6B57',
  onBrand: '#FFFFFF',
  brandWash: '#E0F0EA',
  caution: '#85570A',
  cautionWash: '#FBF0D9',
  harm: '#B23A3A',
  harmWash: '#FAE6E3',
  heart: '#C4365F',
  star: '#C98A12',
  lift: '0 1px 3px rgba(26, 31, 29, 0.06), 0 5px 14px rgba(26, 31, 29, 0.07)',
};

export type Colors = typeof light;
export type ColorName = Exclude<keyof Colors, 'lift'>;

const dark: Colors = {
  ...fixed,
  page: '#111514',
  card: '#1A1F1E',
  quiet: '#252B29',
  outline: '#69726E',
  text: '#E7EAE8',
  secondary: '#9AA39F',
  brand: '#6FD0B3',
  onBrand: '#0B1F1A',
  brandWash: '#17332C',
  caution: '#E3BC6E',
  cautionWash: '#322A17',
  harm: '#EE9A92',
  harmWash: '#38211F',
  heart: '#F28CAA',
  star: '#E3BC6E',
  lift: '0 0 0 1px rgba(255, 255, 255, 0.07), 0 2px 6px rgba(0, 0, 0, 0.3)',
};

export const colorSets: Record<Scheme, Colors> = { light, dark };

/** What a pill or a callout means, as a text colour on its own wash. */
export const moods = {
  good: { text: 'brand', wash: 'brandWash' },
  caution: { text: 'caution', wash: 'cautionWash' },
  harm: { text: 'harm', wash: 'harmWash' },
  plain: { text: 'secondary', wash: 'quiet' },
} as const satisfies Record<string, { text: ColorName; wash: ColorName }>;
export type Mood = keyof typeof moods;

/** Grounds for an initial. Each carries white text at a contrast above 4.5. */
export const faceColors = [
  '#B5533C',
  '#3E6DA8',
  '#2E7D4F',
  '#7B549C',
  '#A8446F',
  '#8A6416',
  '#23737F',
];

export const confettiColors = ['#F28CAA', '#E3BC6E', '#6FD0B3', '#FFFFFF'];
