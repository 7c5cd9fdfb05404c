/** Native modules reject with plain objects as well as with `Error`s. */
export function getErrorProperty(error: unknown, name: string): unknown {
  return typeof error === 'object' && error !== null
    ? Reflect.get(error, name)
    : undefined;
}
