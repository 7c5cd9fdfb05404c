import {parseVersioned, serializeVersioned} from './storedValue';
import type {Migration} from './storedValue';

const MIGRATIONS: Migration[] = [
  value => `${String(value)} to 2`,
  value => `${String(value)} to 3`,
];

describe('parseVersioned', () => {
  it.each([
    [1, 'value to 2 to 3'],
    [2, 'value to 3'],
    [3, 'value'],
  ])('applies the migrations that follow version %i', (version, expected) => {
    const text = serializeVersioned('value', MIGRATIONS.slice(0, version - 1));

    expect(parseVersioned(text, MIGRATIONS)).toBe(expected);
  });
});
