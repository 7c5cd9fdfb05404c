import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  Category,
  CategoryColor,
  CategoryIcon,
} from '../../types/api.generated';
import {radii} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {Icon} from '../common/Icon';
import {CATEGORY_ICONS, CategoryAvatar} from '../transactions/CategoryAvatar';
import {CHOICE_SIZE, ChoiceGrid} from './ChoiceGrid';

export type CategoryFormValues = Pick<Category, 'name' | 'icon' | 'color'>;

const ICONS = Object.keys(CATEGORY_ICONS) as CategoryIcon[];

/** Ordered by hue. */
const COLORS: CategoryColor[] = [
  'indigo',
  'blue',
  'sky',
  'teal',
  'green',
  'amber',
  'orange',
  'pink',
  'violet',
  'gray',
];

export function CategoryStyleFields({
  control,
}: {
  control: Control<CategoryFormValues>;
}) {
  const {t} = useTranslation();
  const {colors, tints} = useAppTheme();
  const {field: colorField} = useController({control, name: 'color'});
  const {field: iconField} = useController({control, name: 'icon'});

  function renderSwatch(color: CategoryColor) {
    return (
      <View style={[styles.swatch, {backgroundColor: tints[color].foreground}]}>
        {color === colorField.value && (
          <Icon name="check" color={colors.surface} />
        )}
      </View>
    );
  }

  function renderIcon(icon: CategoryIcon) {
    return icon === iconField.value ? (
      <CategoryAvatar
        category={{icon, color: colorField.value}}
        size={CHOICE_SIZE}
      />
    ) : (
      <Icon
        name={CATEGORY_ICONS[icon]}
        color={colors.onSurfaceVariant}
        size={22}
      />
    );
  }

  return (
    <>
      <ChoiceGrid
        label={t('categories.color')}
        values={COLORS}
        selectedValue={colorField.value}
        columnCount={5}
        getChoiceLabel={color => t(`categories.colors.${color}`)}
        renderChoice={renderSwatch}
        onSelect={colorField.onChange}
      />
      <ChoiceGrid
        label={t('categories.icon')}
        values={ICONS}
        selectedValue={iconField.value}
        columnCount={6}
        getChoiceLabel={icon => t(`categories.icons.${icon}`)}
        renderChoice={renderIcon}
        onSelect={iconField.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: CHOICE_SIZE,
    height: CHOICE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
