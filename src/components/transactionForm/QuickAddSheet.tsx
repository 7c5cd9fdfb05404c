import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {QueryState} from '../../hooks/data/queryState';
import type {TransactionTemplate} from '../../services/apiTypes.generated';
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

interface QuickAddSheetProps {
  query: QueryState<TemplateView[]>;
  rowContext: RowContext;
  onSelectTemplate: (template: TemplateView) => void;
  onSelectBlank: () => void;
  onDismiss: () => void;
}

/** Lists the user's most frequent transactions, to prefill a form. */
export function QuickAddSheet({
  query,
  rowContext,
  onSelectTemplate,
  onSelectBlank,
  onDismiss,
}: QuickAddSheetProps) {
  const {t} = useTranslation();
  const {data: templates, failure, refetch} = query;
  const {categoriesById, paymentMethodsById} = rowContext;
  return (
    <BottomSheet
      title={t('quickAdd.title')}
      onDismiss={onDismiss}
      footer={
        <Button
          label={t('quickAdd.blankEntry')}
          icon="plus"
          variant="tonal"
          onPress={onSelectBlank}
        />
      }>
      {!templates && !failure && <ListSkeleton rowCount={3} />}
      {!templates && failure && (
        <LoadFailure
          failure={failure}
          offlineMessage={t('quickAdd.offline')}
          onRetry={refetch}
        />
      )}
      {templates?.length === 0 && (
        <EmptyState
          icon="repeat"
          title={t('quickAdd.emptyTitle')}
          message={t('quickAdd.emptyMessage')}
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
