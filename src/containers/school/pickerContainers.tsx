import {useTranslation} from 'react-i18next';
import {toCurrencyOption} from '../../domain/school/pickerOptions';
import {resolveTimeZoneAlias} from '../../domain/school/timeZones';
import {useTimeZoneOptions} from '../../hooks/school/useTimeZoneOptions';
import {useQueryState} from '../../hooks/useQueryState';
import {usePlatform} from '../../hooks/usePlatform';
import type {AppRouteProps} from '../../navigation/routes';
import {SearchPickerScreen} from '../../screens/school/SearchPickerScreen';
import {useListCurrenciesQuery} from '../../store/school/schoolApi';

export function CurrencyPickerContainer({
  navigation,
  route,
}: AppRouteProps<'CurrencyPicker'>) {
  const {formRoute, selectedValue} = route.params;
  const {t} = useTranslation();
  const {device} = usePlatform();
  const currencies = useListCurrenciesQuery();
  const query = useQueryState(
    currencies,
    currencies.data?.map(toCurrencyOption),
  );
  return (
    <SearchPickerScreen
      title={t('school.currency')}
      searchLabel={t('picker.currency.search')}
      noMatchMessage={t('picker.currency.noMatch')}
      query={query}
      selectedValue={selectedValue}
      deviceValue={device.currency}
      onSelect={currency =>
        navigation.popTo(formRoute, {currency}, {merge: true})
      }
      onBack={() => navigation.goBack()}
    />
  );
}

export function TimeZonePickerContainer({
  navigation,
  route,
}: AppRouteProps<'TimeZonePicker'>) {
  const {formRoute, selectedValue} = route.params;
  const {t} = useTranslation();
  const {device} = usePlatform();
  const query = useTimeZoneOptions();
  return (
    <SearchPickerScreen
      title={t('school.timeZone')}
      searchLabel={t('picker.timeZone.search')}
      noMatchMessage={t('picker.timeZone.noMatch')}
      query={query}
      selectedValue={resolveTimeZoneAlias(selectedValue)}
      deviceValue={resolveTimeZoneAlias(device.timeZone)}
      onSelect={timeZone =>
        navigation.popTo(formRoute, {timeZone}, {merge: true})
      }
      onBack={() => navigation.goBack()}
    />
  );
}
