/** "1 place", "2 places", or with its own plural, "3 people". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "Maya", "Maya and Theo", "Maya, Theo and Jun". Hermes has no `Intl.ListFormat`. */
export function listed(names: string[]): string {
  const allButLast = names.slice(0, -1).join(', ');
  return [allButLast, ...names.slice(-1)].filter(Boolean).join(' and ');
}

/** Joins the parts that exist, so a missing one leaves no gap. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
