import {useNavigation, useRoute} from '@react-navigation/native';
import type {
  SchoolFormValues,
  SchoolPickerFields,
} from '../../components/school/SchoolFields';
import {
  formatOption,
  toCurrencyOption,
  toTimeZoneOption,
} from '../../domain/school/pickerOptions';
import type {AppNavigation, AppRouteProps} from '../../navigation/routes';
import type {SchoolFormRoute} from '../../navigation/settingsRoutes';
import {
  useListCurrenciesQuery,
  useUpdateSettingsMutation,
} from '../../store/school/schoolApi';

/** The picker screens return their choices as the route's params, which override `defaults`. */
export function useSchoolForm(defaults: {currency: string; timeZone: string}) {
  const navigation = useNavigation<AppNavigation>();
  const {name: formRoute, params} =
    useRoute<AppRouteProps<SchoolFormRoute>['route']>();
  const {data: currencies} = useListCurrenciesQuery();
  const [updateSettings] = useUpdateSettingsMutation();
  const {currency, timeZone} = {...defaults, ...params};
  const currencyDetails = currencies?.find(({code}) => code === currency);

  const pickerFields: SchoolPickerFields = {
    currency: {
      value: currency,
      displayValue: currencyDetails
        ? formatOption(toCurrencyOption(currencyDetails))
        : currency,
      openPicker: () =>
        navigation.navigate('CurrencyPicker', {
          formRoute,
          selectedValue: currency,
        }),
    },
    timeZone: {
      value: timeZone,
      displayValue: formatOption(toTimeZoneOption(timeZone)),
      openPicker: () =>
        navigation.navigate('TimeZonePicker', {
          formRoute,
          selectedValue: timeZone,
        }),
    },
  };

  function saveSchool(values: SchoolFormValues) {
    return updateSettings({...values, currency, time_zone: timeZone}).unwrap();
  }

  return {pickerFields, saveSchool};
}
