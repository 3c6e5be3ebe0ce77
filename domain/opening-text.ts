// Works on `opening_hours` values as the parser prettifies them, where each thing has one spelling.
import { MINUTES_IN_DAY } from './hours';

const COMMENT = /"[^"]*"/g;
const RULE_START = /(?=; |, | \|\| )/;
const LEADING_SEPARATOR = /^[;,| ]+/;
const TIME_RANGE = /\d\d:\d\d-\d\d:\d\d(?!\+)/g;
const SHUT = /\b(off|closed)\b/;
const ALWAYS_SHUT = /^(24\/7 )?(off|closed)\b/;
const HALF_DAY = MINUTES_IN_DAY / 2;

/** Each with the separator before it. Comments lose their words, which could pass for syntax. */
export function rulesIn(text: string): string[] {
  return text.replace(COMMENT, '"note"').split(RULE_START);
}

/** In minutes since the midnight before it opens. */
function spanOf(range: string): { opens: number; closes: number } {
  const [opens = 0, closes = 0] = range
    .split('-')
    .map((clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3)));
  return { opens, closes: closes > opens ? closes : closes + MINUTES_IN_DAY };
}

function lateRangesIn(rule: string): string[] {
  const ranges = SHUT.test(rule) ? [] : (rule.match(TIME_RANGE) ?? []);
  return ranges.filter((range) => spanOf(range).closes > MINUTES_IN_DAY);
}

export function minutesPastMidnight(rule: string): number {
  return Math.max(0, ...lateRangesIn(rule).map((range) => spanOf(range).closes - MINUTES_IN_DAY));
}

/** "Fr 18:00-02:00" becomes "Fr 18:00-24:00". */
export function endedAtMidnight(text: string): string {
  const cut = (rule: string, range: string): string =>
    rule.replace(range, `${range.slice(0, 5)}-24:00`);
  return rulesIn(text)
    .map((rule) => lateRangesIn(rule).reduce(cut, rule))
    .join('');
}

/** As "10:00-06:00" may, if it was written "10:00-6:00". */
export function mayMeanAfternoon(text: string): boolean {
  return rulesIn(text)
    .flatMap(lateRangesIn)
    .map(spanOf)
    .some(({ opens, closes }) => closes - HALF_DAY > opens && closes >= MINUTES_IN_DAY + 60);
}

/** "Su off" says nothing of the other days, which the parser would call closed too. */
export function saysOnlyWhenShut(text: string): boolean {
  return !ALWAYS_SHUT.test(text) && rulesIn(text).every((rule) => SHUT.test(rule));
}

/** Without `PH`, "Sa,PH 09:00-17:00; PH +1 day off" becomes "Sa 09:00-17:00". */
export function withoutHolidays(kind: 'PH' | 'SH', text: string): string {
  const holiday = `\\b${kind}\\b(?: [+-]\\d+ days?)?`;
  return rulesIn(text.replace(new RegExp(`${holiday},(?! )|,${holiday}`, 'g'), ''))
    .filter((rule) => !new RegExp(holiday).test(rule))
    .join('')
    .replace(LEADING_SEPARATOR, '');
}
