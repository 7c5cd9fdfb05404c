import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {QueryState} from '../../hooks/useQueryState';
import type {TransactionTemplate} from '../../types/api.generated';
import {radii, spacing} from '../../styles/metrics';
import {Button} from '../common/Button';
import {Touchable} from '../common/Touchable';
import {BottomSheet} from '../sheets/BottomSheet';
import {EmptyState} from '../feedback/EmptyState';
import {LoadFailure} from '../feedback/LoadFailure';
import {SheetRows} from '../sheets/OptionSheet';
import {ListSkeleton} from '../feedback/Skeleton';
import {TransactionSummary} from '../transactions/TransactionSummary';

type TemplateView = TransactionTemplate & CurrencyUnit;

interface TemplateSheetProps {
  query: QueryState<TemplateView[]>;
  rowContext: RowContext;
  onSelectTemplate: (template: TemplateView) => void;
  onSelectBlank: () => void;
  onDismiss: () => void;
}

/** Lists the user's most frequent transactions, to prefill a form. */
export function TemplateSheet({
  query,
  rowContext,
  onSelectTemplate,
  onSelectBlank,
  onDismiss,
}: TemplateSheetProps) {
  const {t} = useTranslation();
  const {data: templates, failure, refetch} = query;
  const {categoriesById, paymentMethodsById} = rowContext;
  return (
    <BottomSheet
      title={t('templates.title')}
      onDismiss={onDismiss}
      footer={
        <Button
          label={t('templates.blankEntry')}
          icon="plus"
          variant="tonal"
          onPress={onSelectBlank}
        />
      }>
      {!templates && !failure && <ListSkeleton rowCount={3} />}
      {!templates && failure && (
        <LoadFailure
          failure={failure}
          offlineMessage={t('templates.offline')}
          onRetry={refetch}
        />
      )}
      {templates?.length === 0 && (
        <EmptyState
          icon="repeat"
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
        />
      )}
      <SheetRows>
        {templates?.map((template, index) => (
          <Touchable
            key={index}
            onPress={() => onSelectTemplate(template)}
            style={styles.row}>
            <TransactionSummary
              transaction={template}
              category={categoriesById.get(template.category_id)}
              detail={paymentMethodsById.get(template.payment_method_id)?.name}
            />
          </Touchable>
        ))}
      </SheetRows>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 9,
    borderRadius: radii.card,
  },
});
