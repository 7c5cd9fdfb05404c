import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import type {CategoryFormValues} from '../../components/school/CategoryStyleFields';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AppRouteProps} from '../../navigation/routes';
import {CategoryFormScreen} from '../../screens/school/CategoryFormScreen';
import {
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
} from '../../store/school/schoolApi';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {ArchiveRowContainer} from './ArchiveRowContainer';

export function CategoryFormContainer({route}: AppRouteProps<'CategoryForm'>) {
  const {type, categoryId} = route.params;
  const {t} = useTranslation();
  const category = useOfflineQuery('categories').data?.find(
    ({id}) => id === categoryId,
  );
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();

  async function saveCategory(values: CategoryFormValues) {
    const request = categoryId
      ? updateCategory({id: categoryId, ...values})
      : createCategory({type, ...values});
    await request.unwrap();
    showSuccessToast(t('categories.saved'));
  }

  const {formProps, closeForm} = useFormRoute(saveCategory);

  async function archiveCategory(id: string) {
    await updateCategory({id, archived: true}).unwrap();
    closeForm();
  }

  return (
    <CategoryFormScreen
      {...formProps}
      type={type}
      category={category}
      archiveRow={
        category && (
          <ArchiveRowContainer
            label={t('categories.archive')}
            name={category.name}
            archiveItem={() => archiveCategory(category.id)}
          />
        )
      }
    />
  );
}
