import {useTranslation} from 'react-i18next';
import type {CorrectionOriginal} from '../../domain/corrections/correction';
import type {ApiFailure} from '../../domain/failure';
import type {RowContext} from '../../domain/transactions/rowContext';
import {useAppTheme} from '../../styles/theme';
import type {FieldChange} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {NoteSheet} from '../sheets/NoteSheet';
import {SheetSummary} from '../sheets/SheetSummary';
import {FieldChangeList} from '../transactionDetail/FieldChangeList';

interface ReasonSheetProps {
  original: CorrectionOriginal;
  changes: FieldChange[];
  rowContext: RowContext;
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onConfirm: (reason: string) => void;
  onDismiss: () => void;
}

export function ReasonSheet({
  original,
  changes,
  rowContext,
  onConfirm,
  ...sheetProps
}: ReasonSheetProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <NoteSheet
      {...sheetProps}
      title={t('corrections.confirmTitle')}
      noteLabel={t('corrections.reasonLabel')}
      notePlaceholder={t('corrections.reasonPlaceholder')}
      blankNoteError={t('corrections.reasonRequired')}
      confirmLabel={t('common.save')}
      isDestructive={false}
      onConfirm={(reason = '') => onConfirm(reason)}>
      <SheetSummary>
        <FieldChangeList
          changes={changes}
          currencyUnit={original}
          rowContext={rowContext}
          color={colors.onSurface}
        />
      </SheetSummary>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('corrections.consequence', {number: original.number})}
      </AppText>
    </NoteSheet>
  );
}
