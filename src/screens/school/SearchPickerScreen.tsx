import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {
  PickerOptionList,
  type PickerSelectionProps,
} from '../../components/school/PickerOptionList';
import {QueryPlaceholder} from '../../components/feedback/QueryPlaceholder';
import {SearchField} from '../../components/forms/SearchField';
import type {PickerOption} from '../../domain/school/pickerOptions';
import type {QueryState} from '../../hooks/useQueryState';
import {spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';

interface SearchPickerScreenProps extends PickerSelectionProps {
  title: string;
  searchLabel: string;
  query: QueryState<PickerOption[]>;
  onBack: () => void;
}

/** A single choice from a list that is too long for a sheet. */
export function SearchPickerScreen({
  title,
  searchLabel,
  query,
  onBack,
  ...selectionProps
}: SearchPickerScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen>
      <StackHeader title={title} onBack={onBack} />
      <View style={styles.searchBar}>
        <SearchField
          label={searchLabel}
          query={searchText}
          onSearch={setSearchText}
        />
      </View>
      {query.data ? (
        <PickerOptionList
          label={title}
          options={query.data}
          searchText={searchText}
          {...selectionProps}
        />
      ) : (
        <ScrollContent>
          <QueryPlaceholder
            query={query}
            offlineMessage={t('picker.offline')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  searchBar: {
    paddingHorizontal: spacing.screen,
    paddingBottom: 16,
    backgroundColor: colors.header,
  },
}));
