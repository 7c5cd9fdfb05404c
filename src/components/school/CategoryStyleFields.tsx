import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {
  Category,
  CategoryColor,
  CategoryIcon,
} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';
import {Icon} from '../common/Icon';
import {Circle} from '../common/IconCircle';
import {CATEGORY_ICONS, CategoryAvatar} from '../transactions/CategoryAvatar';
import {CHOICE_SIZE, ChoiceGrid} from './ChoiceGrid';

export type CategoryFormValues = Pick<
  Category,
  'name' | 'icon' | 'color' | 'is_student_fee'
>;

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
      <Circle color={tints[color].foreground} size={CHOICE_SIZE}>
        {color === colorField.value && (
          <Icon name="check" color={colors.surface} />
        )}
      </Circle>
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
