import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {
  ArchivableList,
  type ArchivableListActions,
} from '../../components/school/ArchivableList';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {QueryState} from '../../hooks/useQueryState';
import type {Category, TransactionType} from '../../types/api.generated';

interface CategoriesScreenProps extends ArchivableListActions<Category> {
  query: QueryState<Category[]>;
  onAdd: (type: TransactionType) => void;
  onReorder: (type: TransactionType) => void;
  onBack: () => void;
}

export function CategoriesScreen({
  query,
  onAdd,
  onReorder,
  onBack,
  ...listActions
}: CategoriesScreenProps) {
  const {t} = useTranslation();
  const [type, setType] = useState<TransactionType>('income');

  return (
    <QueryScreen
      title={t('categories.title')}
      query={query}
      offlineMessage={t('categories.offline')}
      header={
        <SegmentedControl
          label={t('categories.type')}
          options={[
            {value: 'income', label: t('types.income'), icon: 'trending-up'},
            {
              value: 'expense',
              label: t('types.expense'),
              icon: 'trending-down',
            },
          ]}
          value={type}
          onChange={setType}
        />
      }
      footer={
        <Button
          label={t('categories.add')}
          icon="plus"
          onPress={() => onAdd(type)}
        />
      }
      onBack={onBack}>
      {categories => (
        <ArchivableList
          items={categories.filter(category => category.type === type)}
          onReorder={() => onReorder(type)}
          {...listActions}
        />
      )}
    </QueryScreen>
  );
}
