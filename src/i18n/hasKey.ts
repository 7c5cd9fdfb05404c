/** Narrows `key` to the keys that `texts` has a text for. */
export function hasKey<Texts extends object>(
  texts: Texts,
  key: string | null,
): key is keyof Texts & string {
  return key !== null && key in texts;
}
