import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  searchOptions,
  sortOptions,
  type PickerOption,
} from '../../domain/school/pickerOptions';
import {spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {EmptyState} from '../feedback/EmptyState';
import {ListRow} from '../layout/ListRow';
import {ScrollContent} from '../layout/ScrollContent';

export interface PickerSelectionProps {
  selectedValue: string;
  /** The device's setting, which is listed first with `selectedValue`. */
  deviceValue: string | null;
  noMatchMessage: string;
  onSelect: (value: string) => void;
}

interface PickerOptionListProps extends PickerSelectionProps {
  label: string;
  options: PickerOption[];
  searchText: string;
}

export function PickerOptionList({
  label,
  options,
  searchText,
  selectedValue,
  deviceValue,
  noMatchMessage,
  onSelect,
}: PickerOptionListProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const matches = searchOptions(
    sortOptions(options, [selectedValue, deviceValue]),
    searchText,
  );

  function renderOption({value, title, subtitle, detail}: PickerOption) {
    return (
      <ListRow
        title={title}
        subtitle={[subtitle, detail].filter(Boolean).join(' · ')}
        role="radio"
        aria-checked={value === selectedValue}
        trailing={
          <>
            {value === deviceValue && (
              <Badge label={t('picker.deviceValue')} tone="info" />
            )}
            {value === selectedValue && (
              <Icon name="check" color={colors.primary} />
            )}
          </>
        }
        onPress={() => onSelect(value)}
      />
    );
  }

  if (matches.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="magnify"
          title={t('picker.noMatchTitle')}
          message={noMatchMessage}
        />
      </ScrollContent>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      <FlashList
        // The key resets the scroll offset when `searchText` changes.
        key={searchText}
        data={matches}
        keyExtractor={option => option.value}
        renderItem={({item}) => renderOption(item)}
        ItemSeparatorComponent={OptionDivider}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{paddingBottom: insets.bottom}}
      />
    </View>
  );
}

function OptionDivider() {
  const styles = useStyles();
  return <Divider style={styles.divider} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  list: {
    flex: 1,
    paddingHorizontal: spacing.screen - spacing.cardPadding,
    backgroundColor: colors.surface,
  },
  divider: {marginHorizontal: spacing.cardPadding},
}));
