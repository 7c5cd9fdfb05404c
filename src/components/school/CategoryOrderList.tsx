import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {moveItem} from '../../domain/school/ordering';
import type {Category} from '../../types/api.generated';
import {spacing} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';
import {CategoryAvatar} from '../transactions/CategoryAvatar';

const MOVE_TRANSITION = LinearTransition.duration(180);

interface CategoryOrderListProps {
  categories: Category[];
  onChange: (categories: Category[]) => void;
}

export function CategoryOrderList({
  categories,
  onChange,
}: CategoryOrderListProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      {categories.map((category, index) => (
        <Animated.View key={category.id} layout={MOVE_TRANSITION}>
          <Card style={styles.row}>
            <CategoryAvatar category={category} size={LIST_ROW_ICON_SIZE} />
            <AppText variant="bodyStrong" style={styles.name}>
              {category.name}
            </AppText>
            <IconButton
              icon="arrow-up"
              label={t('categories.moveUp', {name: category.name})}
              color="primary"
              isDisabled={index === 0}
              onPress={() => onChange(moveItem(categories, index, index - 1))}
            />
            <IconButton
              icon="arrow-down"
              label={t('categories.moveDown', {name: category.name})}
              color="primary"
              isDisabled={index === categories.length - 1}
              onPress={() => onChange(moveItem(categories, index, index + 1))}
            />
          </Card>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.cardGap},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingEnd: 6,
  },
  name: {flex: 1, marginStart: 12},
});
