import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {QueryState} from '../../hooks/useQueryState';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ListSkeleton} from '../feedback/Skeleton';

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  fetchNextPage: () => void;
}

export function PagingFooter({query}: {query: PagedQueryState<unknown>}) {
  const {t} = useTranslation();
  const {failure, hasNextPage, isFetching} = query;
  if (isFetching) {
    return hasNextPage && <ListSkeleton rowCount={2} />;
  }
  if (!hasNextPage && !failure) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {failure && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {failure.code === 'network_error'
            ? t('paging.offline')
            : t('paging.failed')}
        </AppText>
      )}
      <Button
        label={failure ? t('common.tryAgain') : t('paging.loadMore')}
        variant="outlined"
        isSmall
        onPress={hasNextPage ? query.fetchNextPage : () => void query.refetch()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {alignItems: 'center', gap: 10, paddingVertical: 12},
});
