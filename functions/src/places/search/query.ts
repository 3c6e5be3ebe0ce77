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

const NUMBER = /^\d/;
const NUMBER_SUFFIX = /^(bis|ter|[a-z]|[a-z]\d+)$/;

export type QueryWord = {
  text: string;
  /** The word itself, and the others that it stands for. */
  spellings: string[];
  /** Either half of "12 bis". */
  mayBeHouseNumber: boolean;
};

export function wordsOf(query: string): QueryWord[] {
  const texts = fold(query).split(' ').filter(Boolean);
  return texts.map((text, index) => ({
    text,
    spellings: [...new Set([text, ...SPELLINGS.filter((row) => row.includes(text)).flat()])],
    mayBeHouseNumber:
      NUMBER.test(text) || (NUMBER_SUFFIX.test(text) && NUMBER.test(texts[index - 1] ?? '')),
  }));
}
