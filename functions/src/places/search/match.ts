import type { QueryWord } from './query';

/** What a query is held against. Both are folded, and `all` has a space at each end. */
export type Wording = {
  name: string;
  /** The name, followed by the neighbourhoods, towns and area that it lies in. */
  all: string;
};

export type Match = {
  /** 0 when the query is the name. It grows as the two differ. */
  misfit: number;
  /** The words that the name does not account for, if they can be a house number: `12bis`. */
  houseNumber: string | null;
};

const MISFIT = { nameLeftUntyped: 3, unfinishedWord: 1, otherOrder: 1, surroundings: 1 };
const POSTCODE = /^\d{4,}$/;

/** A cheap test that rules out nearly every name before `matchOf` looks closely. */
export function roughTest(words: QueryWord[]): (wording: Wording) => boolean {
  // Folded words are letters and digits, with nothing that a pattern would read as syntax.
  const patternOf = ({ text, spellings }: QueryWord): RegExp =>
    new RegExp(` ${text}| (?:${spellings.join('|')}) `);
  const required = words.filter((word) => !word.mayBeHouseNumber).map(patternOf);
  const any = words.map(patternOf);

  if (required.length === 0) return ({ all }) => any.some((pattern) => pattern.test(all));
  return ({ all }) => required.every((pattern) => pattern.test(all));
}

/** Gives each query word the position of a word that it fits. Whole words choose first. */
function pair(words: QueryWord[], targets: string[]): Map<QueryWord, number> {
  const positions = new Map<QueryWord, number>();
  const free: (string | null)[] = [...targets];
  const take = (word: QueryWord, fits: (target: string) => boolean): void => {
    const position = free.findIndex((target) => target !== null && fits(target));
    if (position < 0 || positions.has(word)) return;
    positions.set(word, position);
    free[position] = null;
  };
  for (const word of words) take(word, (target) => word.spellings.includes(target));
  for (const word of words) take(word, (target) => target.startsWith(word.text));
  return positions;
}

export function matchOf(words: QueryWord[], { name, all }: Wording): Match | null {
  const nameWords = name.split(' ');
  const positions = pair(words, nameWords);
  if (positions.size === 0) return null;

  const others = words.filter((word) => !positions.has(word));
  const placeWords = others.filter((word) => !word.mayBeHouseNumber);
  const surroundings = all.slice(name.length + 1).split(' ');
  if (pair(placeWords, surroundings).size < placeWords.length) return null;

  const typed = words.flatMap((word) => {
    const target = nameWords[positions.get(word) ?? -1];
    return target === undefined ? [] : { target, isWhole: word.spellings.includes(target) };
  });
  const phrase = typed.map(({ target }) => target).join(' ');
  const numberParts = others
    .filter((word) => word.mayBeHouseNumber)
    .map(({ text }) => text)
    .filter((text, index) => index === 0 || !POSTCODE.test(text));

  return {
    misfit:
      MISFIT.nameLeftUntyped * (1 - phrase.length / name.length) +
      (typed.every(({ isWhole }) => isWhole) ? 0 : MISFIT.unfinishedWord) +
      (name.includes(phrase) ? 0 : MISFIT.otherOrder) +
      MISFIT.surroundings * placeWords.length,
    houseNumber: numberParts.join('') || null,
  };
}
