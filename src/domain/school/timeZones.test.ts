import {formatOption, searchOptions, toTimeZoneOption} from './pickerOptions';
import {TIME_ZONE_NAMES} from './timeZones';

const options = TIME_ZONE_NAMES.map(toTimeZoneOption);

test.each([
  ['America/New_York', 'New York (United States)'],
  ['Asia/Calcutta', 'Kolkata (India)'],
  ['Australia/ACT', 'Sydney (Australia)'],
  ['Europe/Oslo', 'Oslo (Norway)'],
  ['UTC', 'UTC'],
])('the time zone %s reads "%s"', (timeZone, expectedText) => {
  expect(formatOption(toTimeZoneOption(timeZone))).toBe(expectedText);
});

test.each(['India', 'mumbai', 'Calcutta'])(
  'a search for %s lists Asia/Kolkata first',
  searchText => {
    expect(searchOptions(options, searchText)[0]?.value).toBe('Asia/Kolkata');
  },
);

test.each(['Australia/ACT', 'Asia/Calcutta'])(
  'the alias %s is not listed',
  alias => {
    expect(TIME_ZONE_NAMES).not.toContain(alias);
  },
);
