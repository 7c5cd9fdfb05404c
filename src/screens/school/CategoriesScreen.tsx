import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {LIST_ROW_ICON_SIZE} from '../../components/layout/ListRow';
import {
  ArchivableList,
  type ArchivableListActions,
} from '../../components/school/ArchivableList';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {CategoryAvatar} from '../../components/transactions/CategoryAvatar';
import type {QueryState} from '../../hooks/useQueryState';
import type {Category, TransactionType} from '../../types/api.generated';

interface CategoriesScreenProps extends ArchivableListActions<Category> {
  query: QueryState<Category[]>;
  onAdd: (type: TransactionType) => void;
  onReorder: (type: TransactionType) => void;
  onBack: () => void;
}

function renderCategoryIcon({icon, color, archived}: Category) {
  return (
    <CategoryAvatar
      category={{icon, color: archived ? 'gray' : color}}
      size={LIST_ROW_ICON_SIZE}
    />
  );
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

  function renderList(allCategories: Category[]) {
    const categories = allCategories.filter(category => category.type === type);
    const activeCategories = categories.filter(category => !category.archived);
    const reorderLink = {
      label: t('categories.reorder'),
      onPress: () => onReorder(type),
    };
    return (
      <ArchivableList
        items={categories}
        link={activeCategories.length > 1 ? reorderLink : undefined}
        renderIcon={renderCategoryIcon}
        {...listActions}
      />
    );
  }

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
      {renderList}
    </QueryScreen>
  );
}
