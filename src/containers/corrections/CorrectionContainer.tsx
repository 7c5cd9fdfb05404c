import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CorrectionFooter} from '../../components/corrections/CorrectionFooter';
import {ReasonSheet} from '../../components/corrections/ReasonSheet';
import {Notice} from '../../components/feedback/Notice';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {DateField} from '../../components/transactionForm/DateField';
import type {CorrectionOriginal} from '../../domain/corrections/correction';
import {listValueChanges} from '../../domain/transactions/transactionValues';
import {useCorrectionSubmission} from '../../hooks/corrections/useCorrectionSubmission';
import {useInitialForm} from '../../hooks/transactionForm/useInitialForm';
import {useTransactionForm} from '../../hooks/transactionForm/useTransactionForm';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {usePlatform} from '../../hooks/usePlatform';
import {TransactionFormScreen} from '../../screens/transactionForm/TransactionFormScreen';
import type {FieldChange} from '../../types/api.generated';
import type {LoadedChoices} from '../transactionForm/FormChoicesLoader';
import {SharesFieldContainer} from '../transactionForm/SharesFieldContainer';

interface CorrectionContainerProps extends LoadedChoices {
  original: CorrectionOriginal;
}

export function CorrectionContainer({
  original,
  choices,
  closedThroughDate,
}: CorrectionContainerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {DatePicker} = usePlatform();
  const rowContext = useRowContext();
  const initialForm = useInitialForm({kind: 'edit', original});
  const {form, screenProps, scrollToTop} = useTransactionForm(
    initialForm,
    choices,
  );
  const {submitCorrection, isSubmitting, isSaved, blocker, failure} =
    useCorrectionSubmission(original, initialForm.formId);
  const [changes, setChanges] = useState<FieldChange[] | null>(null);
  const confirmChanges = form.handleSubmit(
    values => setChanges(listValueChanges(original, values)),
    scrollToTop,
  );

  return (
    <TransactionFormScreen
      {...screenProps}
      title={t('corrections.title', {number: original.number})}
      notice={
        <Notice
          tone="info"
          icon="file-replace-outline"
          title={t('corrections.explanation')}
          detail={t('corrections.explanationDetail', {
            name: original.created_by_name,
          })}
        />
      }
      sharesField={<SharesFieldContainer form={form} choices={choices} />}
      dateField={
        <DateField
          control={form.control}
          closedThroughDate={closedThroughDate}
          closedPeriodText={t('corrections.closedPeriod')}
          DatePicker={DatePicker}
        />
      }
      footer={
        <CorrectionFooter
          control={form.control}
          original={original}
          choices={choices}
          closedThroughDate={closedThroughDate}
          blocker={blocker}
          onContinue={() => void confirmChanges()}
        />
      }
      onClose={() => navigation.goBack()}>
      {changes && !isSaved && (
        <ReasonSheet
          original={original}
          changes={changes}
          rowContext={rowContext}
          failure={blocker ?? failure}
          isSubmitting={isSubmitting}
          onConfirm={reason => submitCorrection(changes, reason)}
          onDismiss={() => setChanges(null)}
        />
      )}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isSaved} />
    </TransactionFormScreen>
  );
}
