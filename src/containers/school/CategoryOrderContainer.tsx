import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useCategories} from '../../hooks/school/useSchoolData';
import type {AppRouteProps} from '../../navigation/routes';
import {
  CategoryOrderScreen,
  type CategoryOrder,
} from '../../screens/school/CategoryOrderScreen';
import {useReorderCategoriesMutation} from '../../store/school/schoolApi';
import {useFormRoute} from '../settings/useFormRoute';

export function CategoryOrderContainer({
  route,
}: AppRouteProps<'CategoryOrder'>) {
  const {t} = useTranslation();
  const {data: allCategories = []} = useCategories();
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
