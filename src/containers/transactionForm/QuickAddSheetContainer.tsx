import {QuickAddSheet} from '../../components/transactionForm/QuickAddSheet';
import {
  createPrefilledSource,
  type FormSource,
} from '../../domain/transactionForm/formSource';
import {
  useSettings,
  useTransactionTemplates,
} from '../../hooks/data/useSchoolData';
import {useRowContext} from '../../hooks/transactions/useRowContext';

interface QuickAddSheetContainerProps {
  onOpenForm: (source?: FormSource) => void;
  onDismiss: () => void;
}

export function QuickAddSheetContainer({
  onOpenForm,
  onDismiss,
}: QuickAddSheetContainerProps) {
  const query = useTransactionTemplates();
  const {data: settings} = useSettings();
  const rowContext = useRowContext();
  const templates =
    settings &&
    query.data?.map(template => ({
      ...template,
      currency: settings.currency,
      currency_exponent: settings.currency_exponent,
    }));

  return (
    <QuickAddSheet
      query={{...query, data: templates}}
      rowContext={rowContext}
      onSelectTemplate={template =>
        onOpenForm(createPrefilledSource(template, settings?.currency))
      }
      onSelectBlank={() => onOpenForm()}
      onDismiss={onDismiss}
    />
  );
}
