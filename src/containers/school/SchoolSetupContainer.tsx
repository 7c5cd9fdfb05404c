import {useState} from 'react';
import {getPrefillValue} from '../../domain/school/pickerOptions';
import {resolveTimeZoneAlias} from '../../domain/school/timeZones';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {usePlatform} from '../../hooks/usePlatform';
import {useSubmission} from '../../hooks/useSubmission';
import {SchoolSetupScreen} from '../../screens/school/SchoolSetupScreen';
import type {Settings} from '../../types/api.generated';
import {
  useListCurrenciesQuery,
  useListTimeZonesQuery,
} from '../../store/school/schoolApi';
import {SignOutSheet} from '../settings/accountSheets';
import {useSchoolForm} from '../../hooks/school/useSchoolForm';

export function SchoolSetupContainer({settings}: {settings: Settings}) {
  const user = useCurrentUser();
  const {device} = usePlatform();
  const currencyCodes = useListCurrenciesQuery().data?.map(({code}) => code);
  const {data: timeZones} = useListTimeZonesQuery();
  const {pickerFields, saveSchool} = useSchoolForm(settings, {
    currency:
      getPrefillValue(device.currency, currencyCodes) ?? settings.currency,
    timeZone:
      getPrefillValue(resolveTimeZoneAlias(device.timeZone), timeZones) ??
      settings.time_zone,
  });
  const {submitRequest, ...submission} = useSubmission();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <>
      <SchoolSetupScreen
        {...submission}
        {...pickerFields}
        displayName={user.display_name}
        onSubmit={values =>
          submitRequest(submissionId => saveSchool(values, submissionId))
        }
        onSignOut={() => setIsSignOutSheetOpen(true)}
      />
      {isSignOutSheetOpen && (
        <SignOutSheet onDismiss={() => setIsSignOutSheetOpen(false)} />
      )}
    </>
  );
}
