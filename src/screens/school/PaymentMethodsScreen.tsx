import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {
  ArchivableList,
  type ArchivableListActions,
} from '../../components/school/ArchivableList';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {QueryState} from '../../hooks/useQueryState';
import type {PaymentMethod} from '../../types/api.generated';

interface PaymentMethodsScreenProps extends ArchivableListActions<PaymentMethod> {
  query: QueryState<PaymentMethod[]>;
  onAdd: () => void;
  onReorder: () => void;
  onBack: () => void;
}

export function PaymentMethodsScreen({
  query,
  onAdd,
  onBack,
  ...listActions
}: PaymentMethodsScreenProps) {
  const {t} = useTranslation();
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
        <ArchivableList items={paymentMethods} {...listActions} />
      )}
    </QueryScreen>
  );
}
