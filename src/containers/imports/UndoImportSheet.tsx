import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {ImportFailureNotice} from '../../components/imports/ImportFailureNotice';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useSubmission} from '../../hooks/useSubmission';
import {useFormatters} from '../../i18n/formatters';
import {useUndoImportMutation} from '../../store/imports/importsApi';
import type {ImportRecord} from '../../types/api.generated';

interface UndoImportSheetProps {
  record: ImportRecord;
  onDismiss: () => void;
}

export function UndoImportSheet({record, onDismiss}: UndoImportSheetProps) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const [undoImport] = useUndoImportMutation();
  const {submitRequest, isSubmitting, failure} = useSubmission();

  async function undoAndDismiss() {
    await undoImport(record.id).unwrap();
    showSuccessToast(t('imports.undoDone'));
    onDismiss();
  }

  return (
    <ConfirmSheet
      icon="undo-variant"
      title={t('imports.undoTitle')}
      message={t(`imports.${record.kind}.undoMessage`, {
        count: record.row_count,
        name: record.file_name,
        locale,
      })}
      confirmLabel={t('imports.undoConfirm')}
      isDestructive
      isLoading={isSubmitting}
      onConfirm={() => submitRequest(undoAndDismiss)}
      onDismiss={onDismiss}>
      <ImportFailureNotice failure={failure} />
    </ConfirmSheet>
  );
}
