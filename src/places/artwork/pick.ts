export type Options<Option> = readonly [Option, ...Option[]];

/** FNV-1a with a last stir, so that ids one digit apart land far from each other. */
function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  value = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  return (value ^ (value >>> 13)) >>> 0;
}

/** Always the same option for a seed. Each `topic` is a separate throw of the dice. */
export function pick<Option>(seed: string, topic: string, options: Options<Option>): Option {
  return options[hash(`${topic}/${seed}`) % options.length] ?? options[0];
}
