import type {Category} from '../../types/api.generated';
import {radii} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {CategoryAvatar} from '../transactions/CategoryAvatar';
import {formatChoiceName} from './ChoiceField';

interface CategoryTileProps {
  category: Category;
  width: number;
  isSelected: boolean;
  hasError: boolean;
  onSelect: (categoryId: string) => void;
}

export function CategoryTile({
  category,
  width,
  isSelected,
  hasError,
  onSelect,
}: CategoryTileProps) {
  const styles = useStyles();
  const name = formatChoiceName(category);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={name}
      onPress={() => onSelect(category.id)}
      style={[
        styles.tile,
        hasError && styles.invalidTile,
        isSelected && styles.selectedTile,
        {width},
      ]}>
      <CategoryAvatar category={category} size={36} />
      <AppText variant="badge" isCentered style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 1,
    paddingVertical: 7,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidTile: {borderColor: colors.error},
  selectedTile: {
    paddingHorizontal: 0,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  name: {alignSelf: 'stretch', letterSpacing: -0.1},
}));
