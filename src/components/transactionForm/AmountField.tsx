import {useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, TextInput, View} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {textVariants} from '../../styles/typography';
import {AppText} from '../common/AppText';
import {useFittedFontSize} from '../common/LargeFigure';
import {useAmountInput} from '../forms/useAmountInput';
import {AmountMessage} from './AmountMessage';
import type {FormControl} from './formControl';

/** Holds a typed digit until the next layout, so that the input never scrolls its text. */
const INPUT_OVERHANG = 36;

interface AmountFieldProps {
  control: FormControl;
  currencyUnit: CurrencyUnit;
  autoFocus: boolean;
}

export function AmountField({
  control,
  currencyUnit,
  autoFocus,
}: AmountFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, dark} = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const {
    field: {value, onChange},
  } = useController({control, name: 'fields.amountText'});
  const {field: currencyField} = useController({
    control,
    name: 'fields.amountCurrency',
  });
  const {prefix, error, hint, inputProps} = useAmountInput(value, currencyUnit);
  const displayedText = value || inputProps.placeholder;
  const fontSize = useFittedFontSize(prefix + displayedText, 'hero');

  function changeText(text: string) {
    // Later keystrokes must not confirm a currency change that occurs between them.
    if (value === '') {
      currencyField.onChange(currencyUnit.currency);
    }
    onChange(text);
  }

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.row}>
        <AppText variant="hero" color="onHeader" style={{fontSize}}>
          {prefix}
        </AppText>
        <View>
          {/* This invisible copy gives the input the width of its text, which keeps it centred. */}
          <AppText
            aria-hidden
            variant="hero"
            numberOfLines={1}
            style={[styles.sizingText, {fontSize}]}>
            {displayedText}
          </AppText>
          <View style={styles.inputFrame}>
            <TextInput
              ref={inputRef}
              aria-label={t('transactionForm.amount')}
              {...inputProps}
              onChangeText={changeText}
              placeholderTextColor={colors.onHeaderPlaceholder}
              autoFocus={autoFocus}
              keyboardAppearance={dark ? 'dark' : 'light'}
              cursorColor={colors.onHeader}
              selectionHandleColor={colors.onHeader}
              // iOS draws the caret in this colour; Android fills the selection with it.
              selectionColor={
                Platform.OS === 'ios'
                  ? colors.onHeader
                  : colors.headerCardOutline
              }
              style={[styles.input, {fontSize}]}
            />
          </View>
        </View>
      </Pressable>
      <AmountMessage error={error} hint={hint} />
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: 8,
    marginBottom: -4,
  },
  sizingText: {opacity: 0},
  inputFrame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: -INPUT_OVERHANG,
  },
  input: {
    flex: 1,
    minHeight: 0,
    padding: 0,
    includeFontPadding: false,
    fontFamily: textVariants.hero.fontFamily,
    letterSpacing: textVariants.hero.letterSpacing,
    color: colors.onHeader,
  },
}));
