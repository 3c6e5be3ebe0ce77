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

const MISFIT = { nameLeftUntyped: 3, unfinishedWord: 1, otherOrder: 1, wordNotInName: 1.5 };
const POSTCODE = /^\d{4,}$/;

/** A cheap test that rules out nearly every name before `matchOf` looks closely. */
export function roughTest(words: QueryWord[]): (wording: Wording) => boolean {
  // Folded words are letters and digits, with nothing that a pattern would read as syntax.
  const patternOf = ({ text, spellings }: QueryWord): RegExp =>
    new RegExp(`(?:^| )(?:${text}|(?:${spellings.join('|')})(?: |$))`);
  const anyInName = words.map(patternOf);
  const required = words.filter((word) => word.otherwise === 'surroundings').map(patternOf);

  return ({ name, all }) =>
    anyInName.some((pattern) => pattern.test(name)) &&
    required.every((pattern) => pattern.test(all));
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

/** Whether the words name what lies around. Only the one being typed may be unfinished. */
function areSurroundings(
  placeWords: QueryWord[],
  last: QueryWord | undefined,
  around: string,
): boolean {
  return placeWords.every(
    (word) =>
      word.spellings.some((spelling) => around.includes(` ${spelling} `)) ||
      (word === last && around.includes(` ${word.text}`)),
  );
}

/** Leaves out a number that belongs to a neighbourhood's name, as in "24 de Enero". */
function houseNumberWords(others: QueryWord[], around: string): QueryWord[] {
  const isPhrase = (one?: QueryWord, next?: QueryWord): boolean =>
    one !== undefined && next !== undefined && around.includes(` ${one.text} ${next.text} `);
  return others.filter(
    (word, index) =>
      word.otherwise === 'house number' &&
      !isPhrase(others[index - 1], word) &&
      !isPhrase(word, others[index + 1]),
  );
}

function nameMisfit(words: QueryWord[], positions: Map<QueryWord, number>, name: string): number {
  const nameWords = name.split(' ');
  const typed = words.flatMap((word) => {
    const target = nameWords[positions.get(word) ?? -1];
    return target === undefined ? [] : { target, isWhole: word.spellings.includes(target) };
  });
  const phrase = typed.map(({ target }) => target).join(' ');
  return (
    MISFIT.nameLeftUntyped * (1 - phrase.length / name.length) +
    (typed.every(({ isWhole }) => isWhole) ? 0 : MISFIT.unfinishedWord) +
    (name.includes(phrase) ? 0 : MISFIT.otherOrder)
  );
}

export function matchOf(words: QueryWord[], { name, all }: Wording): Match | null {
  const positions = pair(words, name.split(' '));
  const inName = words.map((word) => positions.has(word));
  const others = words.filter((word) => !positions.has(word));
  const hasOnlyFillers = [...positions.keys()].every(({ otherwise }) => otherwise === 'filler');
  if (positions.size === 0 || (hasOnlyFillers && others.length > 0)) return null;

  const placeWords = others.filter(({ otherwise }) => otherwise === 'surroundings');
  const around = all.slice(name.length + 1);
  if (!areSurroundings(placeWords, words.at(-1), around)) return null;

  // A house number stands before the name or after it: "w 4 st" is not 4 Water Street.
  const numberWords = houseNumberWords(others, around);
  const amidName = words.slice(inName.indexOf(true), inName.lastIndexOf(true));
  if (numberWords.some((word) => amidName.includes(word))) return null;

  const houseNumber = numberWords
    .map(({ text }) => text)
    .filter((text, index) => index === 0 || !POSTCODE.test(text))
    .join('');
  const extraWords = others.length - numberWords.length;
  return {
    misfit: nameMisfit(words, positions, name) + MISFIT.wordNotInName * extraWords,
    houseNumber: houseNumber || null,
  };
}
