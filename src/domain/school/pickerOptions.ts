import type {Currency} from '../../types/api.generated';
import {removeCaseAndAccents} from '../text';
import {findTimeZone} from './timeZones';

export interface PickerOption {
  value: string;
  title: string;
  subtitle: string | undefined;
  /** Follows the subtitle in the list. */
  detail?: string;
  /** Searched, but not shown. */
  keywords?: string[];
}

export function toCurrencyOption({code, name}: Currency): PickerOption {
  return {value: code, title: name, subtitle: code};
}

/** Describes an IANA name such as `America/New_York` by its city and its country. */
export function toTimeZoneOption(name: string): PickerOption {
  const timeZone = findTimeZone(name);
  const value = timeZone?.name ?? name;
  return {
    value,
    title: value.replace(/^.*\//, '').replace(/_/g, ' '),
    subtitle: timeZone?.countryName,
    keywords: timeZone && [
      timeZone.alternativeName,
      ...timeZone.mainCities,
      ...timeZone.group,
    ],
  };
}

/** "Euro (EUR)", "Berlin (Germany)". */
export function formatOption({title, subtitle}: PickerOption): string {
  return subtitle === undefined ? title : `${title} (${subtitle})`;
}

function splitWords(text: string): string[] {
  return removeCaseAndAccents(text.trim()).split(/[\s,/_]+/);
}

/**
 * Keeps the options that contain every word of `searchText`, ignoring case and accents.
 * An exact title or subtitle comes first, so that "India" precedes "Indian Ocean".
 */
export function searchOptions(
  options: readonly PickerOption[],
  searchText: string,
): PickerOption[] {
  const words = splitWords(searchText);
  const matches = options.filter(({title, subtitle, value, keywords = []}) => {
    const optionText = removeCaseAndAccents(
      [title, subtitle, value, ...keywords].join(' '),
    );
    return words.every(word => optionText.includes(word));
  });
  return moveToFront(matches, ({title, subtitle = title}) =>
    [title, subtitle].some(text => splitWords(text).join() === words.join()),
  );
}

function moveToFront(
  options: PickerOption[],
  isMoved: (option: PickerOption) => boolean,
): PickerOption[] {
  return [
    ...options.filter(isMoved),
    ...options.filter(option => !isMoved(option)),
  ];
}

/** Puts the options of `pinnedValues` first, and orders each part by title. */
export function sortOptions(
  options: readonly PickerOption[],
  pinnedValues: readonly (string | null)[],
): PickerOption[] {
  // `localeCompare` constructs a collator for each comparison on Hermes.
  const sortedOptions = [...options].sort((left, right) =>
    left.title.toLowerCase() < right.title.toLowerCase() ? -1 : 1,
  );
  return moveToFront(sortedOptions, ({value}) => pinnedValues.includes(value));
}

/** Returns `deviceValue` unless the server is known not to offer it. */
export function getPrefillValue(
  deviceValue: string | null,
  offeredValues: readonly string[] | undefined,
): string | undefined {
  if (deviceValue === null || offeredValues?.includes(deviceValue) === false) {
    return undefined;
  }
  return deviceValue;
}
