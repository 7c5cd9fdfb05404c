import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {radii, sizes} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {textVariants} from '../../styles/typography';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';

const DEBOUNCE_DELAY_MS = 300;
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  /** The applied query. It initialises the text; remount the field to replace the text. */
  query: string;
  /** Keep its identity stable: a new function restarts the debounce timer. */
  onSearch: (query: string) => void;
}

/** Keeps the text in local state, so that a keystroke re-renders nothing else. */
export function SearchField({
  label,
  placeholder = label,
  query,
  onSearch,
}: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, dark} = useAppTheme();
  const [text, setText] = useState(query);

  useEffect(() => {
    if (text === query) {
      return;
    }
    const timer = setTimeout(() => onSearch(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, query, onSearch]);

  function clearSearch() {
    setText('');
    onSearch('');
  }

  return (
    <View style={styles.frame}>
      <Icon name="magnify" color={colors.onHeader} size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.onHeader}
        cursorColor={colors.onHeader}
        selectionColor={colors.outlineStrong}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onSearch(text)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          color="onHeader"
          onPress={clearSearch}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.headerCardOutline,
    backgroundColor: colors.headerCard,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.onHeader,
  },
}));
