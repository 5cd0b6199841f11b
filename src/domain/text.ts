// The joiners U+200C and U+200D stay: some scripts and emoji are spelled with them.
const INVISIBLE = /(?![\t\n\r\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Typed or pasted paragraphs, without the invisible marks that copying brings along. */
export function cleanText(typed: string): string {
  return typed.replace(INVISIBLE, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** The same for one line: every run of spaces and line breaks becomes one space. */
export function cleanLine(typed: string): string {
  return cleanText(typed).replace(/\s+/g, ' ');
}

/** Lower-case words with no accents or punctuation, so that "Орёл" meets "орел". */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}\p{Cf}'’ʼ]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const LATIN_KEYS = 'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`{}:"<>~';
const RUSSIAN_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюёхъжэбюё';

/** What the same keys give in the other keyboard layout: "rfpfym" is "казань". */
export function inOtherLayout(typed: string): string {
  const text = typed.toLowerCase();
  const [from, to] = /[а-яё]/.test(text) ? [RUSSIAN_KEYS, LATIN_KEYS] : [LATIN_KEYS, RUSSIAN_KEYS];
  return [...text].map((key) => to[from.indexOf(key)] ?? key).join('');
}
