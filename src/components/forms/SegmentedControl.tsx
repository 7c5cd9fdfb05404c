import {View} from 'react-native';
import {radii, sizes} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly {value: Value; label: string; icon?: IconName}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, on an indigo header. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onHeaderSelection' : 'onHeader';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View
              style={[styles.content, isSelected && styles.selectedContent]}>
              {option.icon && (
                <Icon name={option.icon} color={colors[color]} size={18} />
              )}
              <AppText
                variant="control"
                color={color}
                maxFontSizeMultiplier={1.4}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.headerCard,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.card,
  },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.card - 3,
  },
  selectedContent: {backgroundColor: colors.onHeader},
}));
