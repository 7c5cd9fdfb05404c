export const MAX_AMOUNT_MINOR = 100_000_000;

/** Satisfied by every API record that holds amounts. */
export interface CurrencyUnit {
  currency: string;
  currency_exponent: number;
}

export function sumAmounts(amounts: (number | null)[]): number {
  return amounts.reduce<number>((sum, amount) => sum + (amount ?? 0), 0);
}

/** Zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai, Tibetan, Myanmar and full-width digits. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040, 0xff10,
];

export function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}
