import {Platform} from 'react-native';
import {getCurrencies, getLocales, getTimeZone} from 'react-native-localize';
import type {DeviceInfo} from '../../device';

export function getDeviceInfo(): DeviceInfo {
  return {
    name: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    timeZone: getTimeZone(),
    currency: getCurrencies()[0] ?? null,
    locale: getLocales()[0]?.languageTag ?? 'en-US',
  };
}
