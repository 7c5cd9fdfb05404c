import type {Currency} from '../../types/api.generated';
import {removeCaseAndAccents} from '../text';

export interface PickerOption {
  value: string;
  title: string;
  subtitle: string | undefined;
}

export function toCurrencyOption({code, name}: Currency): PickerOption {
  return {value: code, title: name, subtitle: code};
}

/** Splits an IANA name such as `America/New_York` into its city and its region. */
export function toTimeZoneOption(timeZone: string): PickerOption {
  const segments = timeZone.replace(/_/g, ' ').split('/');
  const [city = timeZone, ...regions] = segments.reverse();
  return {
    value: timeZone,
    title: city,
    subtitle: regions.length > 0 ? regions.join(', ') : undefined,
  };
}

/** "Euro (EUR)", "Berlin (Europe)". */
export function formatOption({title, subtitle}: PickerOption): string {
  return subtitle === undefined ? title : `${title} (${subtitle})`;
}

/** Keeps the options that contain every word of `searchText`, ignoring case and accents. */
export function searchOptions(
  options: readonly PickerOption[],
  searchText: string,
): PickerOption[] {
  const words = removeCaseAndAccents(searchText).split(/[\s,]+/);
  return options.filter(option => {
    const optionText = removeCaseAndAccents(`${option.title} ${option.value}`);
    return words.every(word => optionText.includes(word));
  });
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
  const isPinned = ({value}: PickerOption) => pinnedValues.includes(value);
  return [
    ...sortedOptions.filter(isPinned),
    ...sortedOptions.filter(option => !isPinned(option)),
  ];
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
