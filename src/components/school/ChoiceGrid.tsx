import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radii, sizes} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {Card} from '../common/Card';
import {Touchable} from '../common/Touchable';
import {LabeledField} from '../forms/LabeledField';

/** A choice's diameter, excluding the selection border and its gap. */
export const CHOICE_SIZE = sizes.touchTarget - 8;

interface ChoiceGridProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  columnCount: number;
  getChoiceLabel: (value: Value) => string;
  renderChoice: (value: Value) => ReactNode;
  onSelect: (value: Value) => void;
}

/** A single choice among round swatches or icons. */
export function ChoiceGrid<Value extends string>({
  label,
  values,
  selectedValue,
  columnCount,
  getChoiceLabel,
  renderChoice,
  onSelect,
}: ChoiceGridProps<Value>) {
  const styles = useStyles();
  return (
    <LabeledField label={label}>
      <Card role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map(value => (
          <View
            key={value}
            // The width is rounded down, because fractional widths can sum past 100% and wrap early.
            style={[
              styles.cell,
              {flexBasis: `${Math.floor(100 / columnCount)}%`},
            ]}>
            <Touchable
              role="radio"
              aria-checked={value === selectedValue}
              aria-label={getChoiceLabel(value)}
              onPress={() => onSelect(value)}
              style={[
                styles.choice,
                value === selectedValue && styles.selectedChoice,
              ]}>
              {renderChoice(value)}
            </Touchable>
          </View>
        ))}
      </Card>
    </LabeledField>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, padding: 8},
  cell: {flexGrow: 1, alignItems: 'center'},
  choice: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedChoice: {borderColor: colors.primary},
}));
