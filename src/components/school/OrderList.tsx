import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {moveItem} from '../../domain/school/ordering';
import {spacing} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {ItemIcon, type SchoolListItem} from './ItemIcon';

const MOVE_TRANSITION = LinearTransition.duration(180);

interface OrderListProps {
  items: SchoolListItem[];
  onChange: (items: SchoolListItem[]) => void;
}

export function OrderList({items, onChange}: OrderListProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <Animated.View key={item.id} layout={MOVE_TRANSITION}>
          <Card style={styles.row}>
            <ItemIcon item={item} />
            <AppText variant="bodyStrong" style={styles.name}>
              {item.name}
            </AppText>
            <IconButton
              icon="arrow-up"
              label={t('ordering.moveUp', {name: item.name})}
              color="primary"
              isDisabled={index === 0}
              onPress={() => onChange(moveItem(items, index, index - 1))}
            />
            <IconButton
              icon="arrow-down"
              label={t('ordering.moveDown', {name: item.name})}
              color="primary"
              isDisabled={index === items.length - 1}
              onPress={() => onChange(moveItem(items, index, index + 1))}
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
