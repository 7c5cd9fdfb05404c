import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {
  toAdjustmentFields,
  toAdjustmentValues,
  type AdjustmentFields,
} from '../../domain/students/adjustmentFields';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useFormCurrency} from '../../hooks/students/useFormCurrency';
import {usePlatform} from '../../hooks/usePlatform';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import {useToday} from '../../i18n/useToday';
import {AdjustmentFormScreen} from '../../screens/students/AdjustmentFormScreen';
import {
  useCreateAdjustmentMutation,
  useDeleteAdjustmentMutation,
  useUpdateAdjustmentMutation,
} from '../../store/students/studentsApi';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';
import type {RosterRouteProps} from './RosterLoader';

export function AdjustmentFormContainer({
  route,
  roster,
}: RosterRouteProps<'AdjustmentForm'>) {
  const {studentId: id, adjustment} = route.params;
  const {t} = useTranslation();
  const today = useToday();
  const {DatePicker} = usePlatform();
  const {currencyUnit, format} = useFormCurrency(roster.settings);
  const [createAdjustment] = useCreateAdjustmentMutation();
  const [updateAdjustment] = useUpdateAdjustmentMutation();
  const [deleteAdjustment] = useDeleteAdjustmentMutation();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const {initialValues, saveChanges} = useRecordEdit(
    adjustment?.values ?? {date: today, amount_minor: 0, reason: ''},
  );
  const initialFields = toAdjustmentFields(initialValues, format);

  async function saveAdjustment(
    fields: AdjustmentFields,
    submissionId: string,
  ) {
    const values = toAdjustmentValues(fields, format);
    if (adjustment) {
      await saveChanges(values, changes =>
        updateAdjustment({
          id,
          adjustment_id: adjustment.id,
          ...changes,
          submissionId,
        }).unwrap(),
      );
    } else {
      await createAdjustment({
        id,
        ...values,
        expected_currency: currencyUnit.currency,
        submissionId,
      }).unwrap();
    }
    showSuccessToast(
      t('adjustments.saved', {kind: t(`adjustments.kinds.${fields.kind}`)}),
    );
  }

  const {formProps, closeForm} = useFormRoute(saveAdjustment);
  return (
    <>
      <AdjustmentFormScreen
        {...formProps}
        initialFields={initialFields}
        currencyUnit={currencyUnit}
        DatePicker={DatePicker}
        onRemove={adjustment && (() => setIsRemovalOpen(true))}
      />
      {adjustment && isRemovalOpen && (
        <ConfirmRequestSheet
          icon="trash-can-outline"
          isDestructive
          title={t('adjustments.removeTitle', {reason: initialValues.reason})}
          message={t('adjustments.removeMessage')}
          confirmLabel={t('adjustments.remove')}
          successMessage={t('adjustments.removed', {
            kind: t(`adjustments.kinds.${initialFields.kind}`),
          })}
          sendRequest={() =>
            deleteAdjustment({id, adjustment_id: adjustment.id})
              .unwrap()
              .then(closeForm)
          }
          onDismiss={() => setIsRemovalOpen(false)}
        />
      )}
    </>
  );
}
