import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import {
  FeeFreeMonthsScreen,
  type FeeFreeMonthsFields,
} from '../../screens/students/FeeFreeMonthsScreen';
import {useUpdateSettingsMutation} from '../../store/school/schoolApi';
import type {RosterRouteProps} from './RosterLoader';

export function FeeFreeMonthsContainer({
  roster,
}: RosterRouteProps<'FeeFreeMonths'>) {
  const {t} = useTranslation();
  const [updateSettings] = useUpdateSettingsMutation();
  const {initialValues, saveChanges} = useRecordEdit({
    fee_free_months: roster.settings.fee_free_months,
  });

  async function saveMonths(fields: FeeFreeMonthsFields, submissionId: string) {
    await saveChanges(fields, changes =>
      updateSettings({...changes, submissionId}).unwrap(),
    );
    showSuccessToast(t('feeFreeMonths.saved'));
  }

  const {formProps} = useFormRoute(saveMonths);
  return <FeeFreeMonthsScreen {...formProps} initialFields={initialValues} />;
}
