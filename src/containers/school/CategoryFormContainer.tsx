import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import type {CategoryFormValues} from '../../components/school/CategoryStyleFields';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useRecordEdit} from '../../hooks/useRecordEdit';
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

  const {initialValues, saveChanges} = useRecordEdit({
    name: category?.name ?? '',
    icon: category?.icon ?? 'music_note',
    color: category?.color ?? 'indigo',
    is_student_fee: category?.is_student_fee ?? false,
  });

  async function saveCategory(
    values: CategoryFormValues,
    submissionId: string,
  ) {
    if (categoryId) {
      await saveChanges(values, changes =>
        updateCategory({id: categoryId, ...changes, submissionId}).unwrap(),
      );
    } else {
      await createCategory({type, ...values, submissionId}).unwrap();
    }
    showSuccessToast(t('categories.saved'));
  }

  const {formProps, closeForm} = useFormRoute(saveCategory);

  async function archiveCategory(id: string, submissionId: string) {
    await updateCategory({id, archived: true, submissionId}).unwrap();
    closeForm();
  }

  return (
    <CategoryFormScreen
      {...formProps}
      type={type}
      category={category}
      initialValues={initialValues}
      archiveRow={
        category && (
          <ArchiveRowContainer
            label={t('categories.archive')}
            name={category.name}
            archiveItem={submissionId =>
              archiveCategory(category.id, submissionId)
            }
          />
        )
      }
    />
  );
}
