import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {CategoriesScreen} from '../../screens/school/CategoriesScreen';
import {
  schoolApi,
  useUpdateCategoryMutation,
} from '../../store/school/schoolApi';

export function CategoriesContainer({navigation}: AppRouteProps<'Categories'>) {
  const query = useOnlineQueryState(
    schoolApi.useListCategoriesQuery(),
    useOfflineQuery('categories').data,
  );
  const [updateCategory] = useUpdateCategoryMutation();
  return (
    <CategoriesScreen
      query={query}
      onAdd={type => navigation.navigate('CategoryForm', {type})}
      onEdit={({id, type}) =>
        navigation.navigate('CategoryForm', {type, categoryId: id})
      }
      onRestore={({id}) => updateCategory({id, archived: false}).unwrap()}
      onReorder={type => navigation.navigate('CategoryOrder', {type})}
      onBack={() => navigation.goBack()}
    />
  );
}
