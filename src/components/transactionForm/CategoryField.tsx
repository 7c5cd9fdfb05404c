import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Category} from '../../services/apiTypes.generated';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {CategoryAvatar} from '../transactions/CategoryAvatar';
import {ChoiceField, formatChoiceName} from './ChoiceField';
import type {FormControl} from './formControl';

/** Fits an eleven-letter word at normal text size. */
const MIN_TILE_WIDTH = 74;

function useTileWidth(): number {
  const {width, fontScale} = useWindowDimensions();
  const availableWidth = width - 2 * spacing.screen + spacing.cardGap;
  const columnCount = Math.floor(
    availableWidth / (MIN_TILE_WIDTH * fontScale + spacing.cardGap),
  );
  return Math.floor(
    availableWidth / Math.max(columnCount, 1) - spacing.cardGap,
  );
}

interface CategoryFieldProps {
  control: FormControl;
  categories: Category[];
}

export function CategoryField({control, categories}: CategoryFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tileWidth = useTileWidth();
  const type = useWatch({control, name: 'fields.type', exact: true});
  const {
    field: {value, onChange},
    fieldState: {invalid},
  } = useController({control, name: 'fields.categoryId'});
  const label = t('transactionForm.category');

  return (
    <ChoiceField
      label={label}
      error={invalid ? t('transactionForm.categoryRequired') : undefined}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {categories
          .filter(category => category.type === type)
          .map(category => (
            <Touchable
              key={category.id}
              role="radio"
              aria-checked={category.id === value}
              aria-label={formatChoiceName(category)}
              onPress={() => onChange(category.id)}
              style={[
                styles.tile,
                invalid && styles.invalidTile,
                category.id === value && styles.selectedTile,
                {width: tileWidth},
              ]}>
              <CategoryAvatar category={category} size={36} />
              <AppText variant="badge" isCentered style={styles.name}>
                {formatChoiceName(category)}
              </AppText>
            </Touchable>
          ))}
      </View>
    </ChoiceField>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.cardGap,
    paddingTop: 4,
  },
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
