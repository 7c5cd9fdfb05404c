import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AppRouteProps} from '../../navigation/routes';
import {
  CategoryOrderScreen,
  type CategoryOrder,
} from '../../screens/school/CategoryOrderScreen';
import {useReorderCategoriesMutation} from '../../store/school/schoolApi';
import {useFormRoute} from '../../hooks/settings/useFormRoute';

export function CategoryOrderContainer({
  route,
}: AppRouteProps<'CategoryOrder'>) {
  const {t} = useTranslation();
  const {data: allCategories = []} = useOfflineQuery('categories');
  const [reorderCategories] = useReorderCategoriesMutation();
  const {formProps} = useFormRoute(async ({categories}: CategoryOrder) => {
    const categoryIds = categories.map(category => category.id);
    await reorderCategories({category_ids: categoryIds}).unwrap();
    showSuccessToast(t('categories.orderSaved'));
  });
  return (
    <CategoryOrderScreen
      {...formProps}
      categories={allCategories.filter(
        ({type, archived}) => type === route.params.type && !archived,
      )}
    />
  );
}
