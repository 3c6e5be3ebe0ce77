import type { Tags } from './elements';

/** The first of these tags that holds any text, as one tidy line. */
export function textOf(tags: Tags, ...keys: string[]): string | null {
  for (const key of keys) {
    const text = tags[key]?.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    if (text) return text;
  }
  return null;
}

/** The same, for a tag that lists several values. */
export function valuesOf(tags: Tags, ...keys: string[]): string[] {
  const text = textOf(tags, ...keys);
  return text === null ? [] : text.split(/ ?[;,] ?/).filter(Boolean);
}
