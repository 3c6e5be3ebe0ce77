export function without(ids: string[], unwanted: string[]): string[] {
  return ids.filter((id) => !unwanted.includes(id));
}
