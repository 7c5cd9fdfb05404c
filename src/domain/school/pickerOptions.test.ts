import {
  getPrefillValue,
  searchOptions,
  sortOptions,
  toCurrencyOption,
  toTimeZoneOption,
} from './pickerOptions';

const timeZones = [
  'America/New_York',
  'America/Sao_Paulo',
  'Europe/Berlin',
  'UTC',
].map(toTimeZoneOption);

describe('searchOptions', () => {
  test.each([
    [' new york ', ['New York']],
    ['São Paulo', ['Sao Paulo']],
    ['America/New_York', ['New York']],
    ['berlin, EUROPE', ['Berlin']],
    ['.*', []],
    ['', ['New York', 'Sao Paulo', 'Berlin', 'UTC']],
  ])('"%s" finds %j', (searchText, expectedTitles) => {
    const matches = searchOptions(timeZones, searchText);
    expect(matches.map(option => option.title)).toEqual(expectedTitles);
  });

  test('a currency is found by its code', () => {
    const franc = toCurrencyOption({
      code: 'CHF',
      name: 'Swiss franc',
      exponent: 2,
    });
    expect(searchOptions([franc], 'chf')).toEqual([franc]);
  });
});

test('pinned options precede the others, which are ordered by title', () => {
  const options = sortOptions(timeZones, ['UTC', null]);
  expect(options.map(option => option.title)).toEqual([
    'UTC',
    'Berlin',
    'New York',
    'Sao Paulo',
  ]);
});

describe('getPrefillValue', () => {
  test('uses a device value that the server offers', () => {
    expect(getPrefillValue('EUR', ['EUR', 'USD'])).toBe('EUR');
  });

  test('ignores a device value that the server does not offer', () => {
    expect(getPrefillValue('KWD', ['EUR', 'USD'])).toBeUndefined();
  });

  test('uses the device value while the offered values are loading', () => {
    expect(getPrefillValue('EUR', undefined)).toBe('EUR');
  });
});
