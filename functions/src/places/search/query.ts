import { fold } from '@domain/fold';

/** Spellings that stand for one another, once folded. Typing only a word's start needs no row. */
const SPELLINGS = [
  'avenue avenida av ave avda',
  'boulevard bulevar bulvar blvd bvar bv bd br',
  'street st',
  'saint st',
  'sainte ste',
  'santa sta',
  'road rd',
  'lane ln',
  'court ct',
  'highway hwy',
  'parkway pkwy',
  'mount mt',
  'fort ft',
  'faubourg fbg',
  'camino cno',
  'carretera ctra',
  'plaza pza',
  'doctor docteur dr',
  'general gral',
  'coronel cnel',
  'punta pta',
  'septiembre setiembre',
  'prospekt prt',
  'first 1st',
  'second 2nd',
  'third 3rd',
  'fourth 4th',
  'fifth 5th',
  'sixth 6th',
  'seventh 7th',
  'eighth 8th',
  'ninth 9th',
  'tenth 10th',
].map((row) => row.split(' '));

/** Words such as "street", "number" and "the" that people add to a name that the map has without. */
const FILLERS = [
  'calle',
  'peatonal',
  'barrio',
  'ulitsa',
  'ul',
  'no',
  'nro',
  'numero',
  'dom',
  'd',
  'the',
];

const HOUSE_NUMBER = /^\d(?!\d*(st|nd|rd|th)$)/;
const HOUSE_SUFFIX = /^(bis|ter|[a-z]\d*|lit[a-z]{1,2})$/;
// Russian shortens a word by a hyphen in its middle: "пр-т".
const SHORTENING_HYPHEN = /(?<=\p{sc=Cyrillic})-(?=\p{sc=Cyrillic}(?!\p{L}))/gu;
// No map holds the flat within a house: "apto 501".
const FLAT = /\b(?:apartamento|apartment|apto|apt|ap|piso|suite)[\s.#]*\d\w*/gi;

export type QueryWord = {
  text: string;
  /** The word itself, and the others that it stands for. */
  spellings: string[];
  /** What it is taken for when a name lacks it. Either half of "12 bis" is a house number. */
  otherwise: 'house number' | 'filler' | 'surroundings';
};

function spellingsOf(text: string): string[] {
  const ordinals = /^\d+$/.test(text) ? ['st', 'nd', 'rd', 'th'].map((end) => text + end) : [];
  const own = [text, ...ordinals];
  const rows = SPELLINGS.filter((row) => own.some((spelling) => row.includes(spelling)));
  return [...new Set([...own, ...rows.flat()])];
}

function roleOf(text: string, before: QueryWord | undefined): QueryWord['otherwise'] {
  if (HOUSE_NUMBER.test(text)) return 'house number';
  if (HOUSE_SUFFIX.test(text) && before?.otherwise === 'house number') return 'house number';
  return FILLERS.includes(text) ? 'filler' : 'surroundings';
}

export function wordsOf(query: string): QueryWord[] {
  const texts = fold(query.replace(SHORTENING_HYPHEN, '').replace(FLAT, ''))
    .split(' ')
    .filter(Boolean);
  const words: QueryWord[] = [];
  for (const text of texts) {
    words.push({ text, spellings: spellingsOf(text), otherwise: roleOf(text, words.at(-1)) });
  }
  return words;
}
