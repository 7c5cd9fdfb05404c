import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {Icon, type IconName} from '../common/Icon';
import {ListRow} from '../layout/ListRow';
import {BottomSheet} from './BottomSheet';

export interface SheetOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** A single choice from a short list. */
export function OptionSheet<Value extends string | undefined>({
  title,
  options,
  selectedValue,
  onSelect,
  onDismiss,
}: OptionSheetProps<Value>) {
  const {colors} = useAppTheme();
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <SheetRows>
        {options.map(({value, ...rowProps}) => (
          <ListRow
            key={value ?? ''}
            {...rowProps}
            role="radio"
            aria-checked={value === selectedValue}
            trailing={
              value === selectedValue ? (
                <Icon name="check" color={colors.primary} />
              ) : null
            }
            onPress={() => onSelect(value)}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}

/** Aligns `ListRow`s with a sheet's title. */
export function SheetRows({children}: {children: ReactNode}) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -spacing.cardPadding},
});
