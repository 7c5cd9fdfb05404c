/** The combining diacritics, the Hebrew points and the Arabic vowel marks. */
const COMBINING_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

/**
 * The rules of PostgreSQL's `unaccent` for the upper-case letters and the
 * punctuation that have no Unicode decomposition. Its rules for phonetic and
 * historical characters are omitted.
 */
// prettier-ignore
const ASCII_REPLACEMENTS: Partial<Record<string, string>> = {
  Æ: 'AE', Ɓ: 'B', Ð: 'D', Đ: 'D', Ɖ: 'D', Ɗ: 'D', Ɛ: 'E', Ƒ: 'F', Ǥ: 'G', Ħ: 'H',
  Ɩ: 'I', Ɨ: 'I', Ƙ: 'K', Ł: 'L', Ŋ: 'N', Ɲ: 'N', Ø: 'O', Œ: 'OE', Ŧ: 'T', Þ: 'TH',
  ẞ: 'SS', Ʉ: 'U', Ʋ: 'V', Ƴ: 'Y',
  '‘': "'", '’': "'", '‛': "'", '′': "'", 'ʻ': "'", 'ʼ': "'", '“': '"', '”': '"', '‟': '"',
  '‚': ',', '„': ',,', '«': '<<', '»': '>>', '‹': '<', '›': '>', '¡': '!', '¿': '?',
  '、': ',', '。': '.', '〈': '<', '〉': '>', '《': '<<', '》': '>>', '〔': '[', '〕': ']',
  '\u00ad': '-', '‐': '-', '‒': '-', '–': '-', '—': '-', '―': '-', '−': '-',
  '×': '*', '÷': '/', '⁄': '/', '±': '+/-', '©': '(C)', '®': '(R)', '₹': 'RS', '₺': 'TL',
};

/** Normalizes `text` for a search, as the database's `normalize_search_text` function does. */
export function removeCaseAndAccents(text: string): string {
  // Upper case, unlike lower case, maps each of the pairs ß/ss, ς/σ and ı/i to one form.
  const upperCaseText = text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/\s+/g, ' ')
    .toUpperCase();
  return Array.from(
    upperCaseText,
    character => ASCII_REPLACEMENTS[character] ?? character,
  ).join('');
}
