import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {SchoolFormValues} from '../../components/school/SchoolFields';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AppRouteProps} from '../../navigation/routes';
import {SchoolScreen} from '../../screens/school/SchoolScreen';
import type {Settings} from '../../types/api.generated';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useSchoolForm} from '../../hooks/school/useSchoolForm';
import {BalancesCurrencyWarning} from '../balances/balanceWarnings';
import {FeesCurrencyWarningContainer} from '../students/FeesCurrencyWarningContainer';

export function SchoolContainer({navigation}: AppRouteProps<'School'>) {
  const {t} = useTranslation();
  const query = useOfflineQuery('settings');
  return query.data ? (
    <SchoolFormContainer settings={query.data} />
  ) : (
    <QueryScreen
      title={t('school.title')}
      query={query}
      offlineMessage={t('school.offline')}
      skeletonRowCount={3}
      onBack={() => navigation.goBack()}
    />
  );
}

function SchoolFormContainer(props: {settings: Settings}) {
  const {t} = useTranslation();
  // A live update must not change the fields of an open form.
  const [settings] = useState(props.settings);
  const {pickerFields, saveSchool} = useSchoolForm(settings);
  const {formProps} = useFormRoute<SchoolFormValues>(
    async (values, submissionId) => {
      await saveSchool(values, submissionId);
      showSuccessToast(t('school.saved'));
    },
  );
  return (
    <SchoolScreen
      {...formProps}
      {...pickerFields}
      settings={settings}
      currencyWarnings={
        <>
          <FeesCurrencyWarningContainer />
          <BalancesCurrencyWarning />
        </>
      }
    />
  );
}
