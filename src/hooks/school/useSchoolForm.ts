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
import type {Settings} from '../../types/api.generated';
import {useRecordEdit} from '../useRecordEdit';

/** The picker screens return their choices as the route's params, which override `defaults`. */
export function useSchoolForm(
  settings: Settings,
  defaults = {currency: settings.currency, timeZone: settings.time_zone},
) {
  const navigation = useNavigation<AppNavigation>();
  const {name: formRoute, params} =
    useRoute<AppRouteProps<SchoolFormRoute>['route']>();
  const {data: currencies} = useListCurrenciesQuery();
  const [updateSettings] = useUpdateSettingsMutation();
  const {initialValues, saveChanges} = useRecordEdit({
    school_name: settings.school_name,
    currency: settings.currency,
    time_zone: settings.time_zone,
    fiscal_year_start_month: settings.fiscal_year_start_month,
  });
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

  function saveSchool(values: SchoolFormValues, submissionId: string) {
    // Saving the name completes the set-up, which therefore sends it even if it is unchanged.
    const requiredFields = settings.setup_completed ? {} : values;
    const newValues = {
      ...initialValues,
      ...values,
      currency,
      time_zone: timeZone,
    };
    return saveChanges(newValues, changes =>
      updateSettings({...requiredFields, ...changes, submissionId}).unwrap(),
    );
  }

  return {pickerFields, saveSchool};
}
