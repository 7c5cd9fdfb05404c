import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Category} from '../../types/api.generated';
import {spacing} from '../../styles/metrics';
import {CategoryTile} from './CategoryTile';
import {ChoiceField} from './ChoiceField';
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
  /** Called before the form's value changes. */
  onChange?: (categoryId: string) => void;
}

export function CategoryField({
  control,
  categories,
  onChange,
}: CategoryFieldProps) {
  const {t} = useTranslation();
  const tileWidth = useTileWidth();
  const type = useWatch({control, name: 'fields.type', exact: true});
  const {
    field: {value, onChange: setCategoryId},
    fieldState: {invalid},
  } = useController({control, name: 'fields.categoryId'});
  const label = t('transactionForm.category');

  function selectCategory(categoryId: string) {
    onChange?.(categoryId);
    setCategoryId(categoryId);
  }

  return (
    <ChoiceField
      label={label}
      error={invalid ? t('transactionForm.categoryRequired') : undefined}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {categories
          .filter(category => category.type === type)
          .map(category => (
            <CategoryTile
              key={category.id}
              category={category}
              width={tileWidth}
              isSelected={category.id === value}
              hasError={invalid}
              onSelect={selectCategory}
            />
          ))}
      </View>
    </ChoiceField>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.cardGap,
    paddingTop: 4,
  },
});
