import { pick, type Options } from './pick';

/** Things that keep their colour in every colourway. */
export const paint = {
  white: '#FFFAF0',
  cream: '#F3E6CE',
  dough: '#F0C987',
  crust: '#DB9A4A',
  toast: '#B46B32',
  wood: '#8A5233',
  cocoa: '#57301F',
  charcoal: '#2B2830',
  steel: '#C9CDD2',
  butter: '#FFDF8E',
  yolk: '#F7BE3E',
  orange: '#F2923A',
  salmon: '#F4835E',
  tomato: '#DA4430',
  wine: '#7A1C38',
  pink: '#F59BB0',
  lime: '#A5CB5B',
  leaf: '#4E9A51',
  pine: '#27694A',
  water: '#58B7CF',
  navy: '#34598A',
  seaweed: '#1F3A30',
  slate: '#5B5A66',
  paving: '#E0CDB0',
  decking: '#E2BE98',
  shade: 'rgba(40, 18, 24, 0.17)',
  faintShade: 'rgba(40, 18, 24, 0.08)',
  glass: 'rgba(255, 255, 255, 0.38)',
  sheen: 'rgba(255, 255, 255, 0.17)',
  lamplight: 'rgba(255, 223, 142, 0.18)',
};

/** `glow` and `deep` are a tint and a shade of `ground`. `accent` and `trim` stand out on all three. */
export type Colourway = {
  ground: string;
  glow: string;
  deep: string;
  accent: string;
  trim: string;
};

const golden: Options<Colourway> = [
  { ground: '#F09E62', glow: '#F6B984', deep: '#A44F30', accent: '#34598A', trim: '#3F9483' },
  { ground: '#E5A836', glow: '#F0C25F', deep: '#9A5526', accent: '#2E5E8C', trim: '#D9503C' },
];

const notGolden: Options<Colourway> = [
  { ground: '#2B8880', glow: '#46A197', deep: '#195553', accent: '#EC6E50', trim: '#F6C453' },
  { ground: '#EDA99B', glow: '#F5C4B6', deep: '#A94E48', accent: '#2C6E5A', trim: '#E8892F' },
  { ground: '#3C6BB0', glow: '#5885C5', deep: '#244273', accent: '#EE7F4A', trim: '#F8D57A' },
  { ground: '#97B58A', glow: '#B2CAA3', deep: '#496C48', accent: '#C9503D', trim: '#F6D06B' },
  { ground: '#855184', glow: '#9E6A9A', deep: '#502F53', accent: '#EE9546', trim: '#8FD0BC' },
  { ground: '#86BCD3', glow: '#A8D2E2', deep: '#376A88', accent: '#DE5B45', trim: '#F6C453' },
  { ground: '#AB99D2', glow: '#C3B5E2', deep: '#5B4991', accent: '#DE5B5B', trim: '#F6C453' },
  { ground: '#386D51', glow: '#508566', deep: '#224335', accent: '#E57C3C', trim: '#F4BBAD' },
  { ground: '#B23F57', glow: '#C75D70', deep: '#6E2439', accent: '#2B8582', trim: '#F8D57A' },
  { ground: '#D2603F', glow: '#E07E5B', deep: '#8A3727', accent: '#1F6F6B', trim: '#F6C453' },
];

const byNight: Options<Colourway> = [
  { ground: '#282A5C', glow: '#3A3D7C', deep: '#191A3E', accent: '#F27FA5', trim: '#6FD0C5' },
  { ground: '#12444A', glow: '#1E5F64', deep: '#0B2C31', accent: '#F5835B', trim: '#F6C95F' },
  { ground: '#4F1D38', glow: '#6F2C4C', deep: '#331124', accent: '#F2A244', trim: '#7CCDB5' },
  { ground: '#3B2560', glow: '#553782', deep: '#26173F', accent: '#4FC7B5', trim: '#F58FB0' },
  { ground: '#16355A', glow: '#234E7B', deep: '#0D213B', accent: '#F26D5B', trim: '#F6C95F' },
  { ground: '#1E3F2F', glow: '#2F5A43', deep: '#12281E', accent: '#EE8A9A', trim: '#F2B84B' },
  { ground: '#5C2A20', glow: '#7E3F2C', deep: '#3A1913', accent: '#55B9A8', trim: '#F6C95F' },
];

export function dayColours(seed: string): Colourway {
  return pick(seed, 'colourway', [...golden, ...notGolden]);
}

/** For bread, cheese and brass, which would sink into a golden wall. */
export function coloursBehindGold(seed: string): Colourway {
  const usual = dayColours(seed);
  return golden.includes(usual) ? pick(seed, 'colourway', notGolden) : usual;
}

export function nightColours(seed: string): Colourway {
  return pick(seed, 'colourway', byNight);
}
