import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {IconCircle} from '../../components/common/IconCircle';
import {LIST_ROW_ICON_SIZE} from '../../components/layout/ListRow';
import {
  ArchivableList,
  type ArchivableListActions,
} from '../../components/school/ArchivableList';
import {getPaymentMethodIcon} from '../../components/transactions/paymentMethodIcon';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {QueryState} from '../../hooks/useQueryState';
import type {PaymentMethod} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';

interface PaymentMethodsScreenProps extends ArchivableListActions<PaymentMethod> {
  query: QueryState<PaymentMethod[]>;
  onAdd: () => void;
  onBack: () => void;
}

export function PaymentMethodsScreen({
  query,
  onAdd,
  onBack,
  ...listActions
}: PaymentMethodsScreenProps) {
  const {t} = useTranslation();
  const {tints} = useAppTheme();
  return (
    <QueryScreen
      title={t('paymentMethods.title')}
      query={query}
      offlineMessage={t('paymentMethods.offline')}
      footer={
        <Button label={t('paymentMethods.add')} icon="plus" onPress={onAdd} />
      }
      onBack={onBack}>
      {paymentMethods => (
        <ArchivableList
          items={paymentMethods}
          renderIcon={({name, archived}) => (
            <IconCircle
              icon={getPaymentMethodIcon(name)}
              size={LIST_ROW_ICON_SIZE}
              tint={archived ? tints.gray : tints.indigo}
            />
          )}
          {...listActions}
        />
      )}
    </QueryScreen>
  );
}
