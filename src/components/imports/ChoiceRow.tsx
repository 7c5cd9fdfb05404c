import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {ListRow} from '../layout/ListRow';
import {OptionSheet, type SheetOption} from '../sheets/OptionSheet';

interface ChoiceRowProps<Value> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  valueLabel: string;
  sheetTitle: string;
  options: SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows its current choice and opens a sheet of the others. */
export function ChoiceRow<Value extends string | undefined>({
  valueLabel,
  sheetTitle,
  options,
  selectedValue,
  onSelect,
  ...rowProps
}: ChoiceRowProps<Value>) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        numberOfLines={isCompact ? 2 : 1}
        aria-label={t('importFile.choice', {
          title: rowProps.title,
          value: valueLabel,
        })}
        accessibilityHint={rowProps.subtitle}
        trailing={
          <View style={[styles.value, isCompact && styles.compactValue]}>
            <AppText variant="control" numberOfLines={1} style={styles.label}>
              {valueLabel}
            </AppText>
            <Icon name="chevron-down" color={colors.onSurface} size={16} />
          </View>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={sheetTitle}
          options={options}
          selectedValue={selectedValue}
          onSelect={value => {
            setIsOpen(false);
            if (value !== selectedValue) {
              onSelect(value);
            }
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  value: {
    flexShrink: 1,
    minHeight: 36,
    maxWidth: 148,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  compactValue: {maxWidth: 112, gap: 0, paddingHorizontal: 6},
  label: {flexShrink: 1},
}));
