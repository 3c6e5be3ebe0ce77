import anyAscii from 'any-ascii';

const BEYOND_ASCII = /[^ -~]/;
const ALPHABETS = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]+/gu;
// Loose accents, and the vowel points of Hebrew and Arabic.
const OPTIONAL_MARKS = /(?=\p{M})[\p{sc=Inherited}\p{sc=Hebrew}\p{sc=Arabic}]/gu;
const APOSTROPHES = /[`‘’ʻʼ]/g;
// "l'Hôtel" is two words, where "Katz's" and "O'Connell" are one.
const ELIDED_WORD = /\b(l|d|dell|all)'(?=[aeiouhy])/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/gu;

function plainLetters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ALPHABETS, (letters) => anyAscii(letters))
    .replace(OPTIONAL_MARKS, '')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(UNSPACED, ' $& ');
}

/**
 * A name as it is compared: words one space apart, without case, accents or punctuation. In a
 * script written without spaces, each character counts as a word.
 */
export function fold(text: string): string {
  return (BEYOND_ASCII.test(text) ? plainLetters(text.replaceAll('´', "'")) : text)
    .toLowerCase()
    .replace(APOSTROPHES, "'")
    .replace(ELIDED_WORD, '$& ')
    .replaceAll("'", '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}
