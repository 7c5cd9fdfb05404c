import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  formatAmountInput,
  MAX_AMOUNT_MINOR,
  parseAmount,
  type CurrencyUnit,
} from '../../domain/money';
import {useFormatters} from '../../i18n/formatters';
import {radii} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {useAnnouncement} from '../feedback/useAnnouncement';

const EXAMPLE_AMOUNT_MINOR = 4550;

interface AmountErrorMessageProps {
  amountText: string;
  currencyUnit: CurrencyUnit;
}

/** Shows the validation error of `amountText`. Renders nothing if it is valid or empty. */
export function AmountErrorMessage({
  amountText,
  currencyUnit,
}: AmountErrorMessageProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {tones} = useAppTheme();
  const {formatMoney} = useFormatters();
  const {currency, currency_exponent: exponent} = currencyUnit;
  const amount = parseAmount(amountText, exponent);
  const message =
    amount.isValid || amount.error === 'empty'
      ? undefined
      : t(`transactionForm.amountErrors.${amount.error}`, {
          context: exponent === 0 ? 'integer' : undefined,
          currency,
          example: formatAmountInput(EXAMPLE_AMOUNT_MINOR, exponent),
          maximum: formatMoney(MAX_AMOUNT_MINOR, currencyUnit),
        });
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <View style={styles.message}>
      <Icon
        name="alert-circle-outline"
        color={tones.danger.foreground}
        size={16}
      />
      <AppText variant="label" role="alert" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({tones}) => ({
  message: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: tones.danger.background,
  },
  text: {flexShrink: 1, color: tones.danger.foreground},
}));
