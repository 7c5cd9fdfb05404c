import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '../../styles/metrics';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {StackHeaderExtension} from '../layout/StackHeader';

const TILE_COUNT = 8;

export function FormHeaderSkeleton() {
  return (
    <StackHeaderExtension>
      <Skeleton style={styles.header}>
        <SkeletonBlock
          height={sizes.touchTarget}
          radius={radii.card}
          isOnHeader
        />
        <SkeletonBlock width={140} height={44} radius={radii.card} isOnHeader />
      </Skeleton>
    </StackHeaderExtension>
  );
}

export function FormFieldsSkeleton() {
  return (
    <Skeleton style={styles.fields}>
      <SkeletonBlock width={64} />
      <View style={styles.tiles}>
        {Array.from({length: TILE_COUNT}, (_, index) => (
          <SkeletonBlock
            key={index}
            width="23%"
            height={72}
            radius={radii.card}
          />
        ))}
      </View>
      <SkeletonBlock width={110} />
      <SkeletonBlock height={sizes.control} radius={radii.card} />
      <SkeletonBlock height={sizes.control} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: 22},
  fields: {gap: 12},
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.cardGap,
  },
});
