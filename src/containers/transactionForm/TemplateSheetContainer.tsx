import {TemplateSheet} from '../../components/transactionForm/TemplateSheet';
import {
  createPrefilledSource,
  type FormSource,
} from '../../domain/transactionForm/formSource';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';

interface TemplateSheetContainerProps {
  onOpenForm: (source?: FormSource) => void;
  onDismiss: () => void;
}

export function TemplateSheetContainer({
  onOpenForm,
  onDismiss,
}: TemplateSheetContainerProps) {
  const query = useOfflineQuery('templates');
  const {data: settings} = useOfflineQuery('settings');
  const rowContext = useRowContext();
  const templates =
    settings &&
    query.data?.map(template => ({
      ...template,
      currency: settings.currency,
      currency_exponent: settings.currency_exponent,
    }));

  return (
    <TemplateSheet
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
