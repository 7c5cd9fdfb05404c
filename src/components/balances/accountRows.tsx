import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getSettlementDirection,
  isSchoolAccount,
  type AccountView,
} from '../../domain/balances/accountViews';
import {useFormatters} from '../../i18n/formatters';
import {spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import type {BalanceCheck} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {InitialsAvatar} from '../common/InitialsAvatar';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';
import {BalanceRow} from './BalanceRow';
import {useBalanceTexts} from './balanceTexts';

export function AccountAvatar({account}: {account: AccountView}) {
  const {tints} = useAppTheme();
  const isCash = account.medium === 'cash';
  return isSchoolAccount(account) ? (
    <IconCircle
      icon={isCash ? 'cash' : 'bank-outline'}
      tint={isCash ? tints.green : tints.indigo}
      size={LIST_ROW_ICON_SIZE}
    />
  ) : (
    <InitialsAvatar
      name={account.name}
      variant={account.active ? 'tinted' : 'muted'}
    />
  );
}

function CheckResult({check}: {check: BalanceCheck}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {formatShortDate} = useFormatters();
  const {describeDifference} = useBalanceTexts(check);
  const text = t('balanceChecks.resultOnDate', {
    result: describeDifference(check.difference_minor),
    date: formatShortDate(check.date),
  });
  return check.difference_minor === 0 ? (
    <>
      <Icon name="check" color={colors.income} size={14} /> {text}
    </>
  ) : (
    text
  );
}

interface AccountRowProps {
  account: AccountView;
  onPress: () => void;
}

/** An account's `displayedMinor` and last check. */
export function AccountRow({account, onPress}: AccountRowProps) {
  const {t} = useTranslation();
  const {formatAmount} = useBalanceTexts(account);
  const userCaption = t(
    account.displayedMinor < 0
      ? 'accountLines.owedCaption'
      : 'accountLines.heldCaption',
  );
  const uncheckedText = isSchoolAccount(account)
    ? t('balanceChecks.never')
    : userCaption;
  return (
    <BalanceRow
      testID="account-row"
      avatar={<AccountAvatar account={account} />}
      title={account.name}
      subtitle={
        account.last_check ? (
          <CheckResult check={account.last_check} />
        ) : (
          uncheckedText
        )
      }
      figures={
        <AppText variant="bodyStrong" isTabular>
          {formatAmount(account.displayedMinor)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

export function PersonRow({
  account,
  onPress,
  onSettle,
}: AccountRowProps & {onSettle: () => void}) {
  const {t} = useTranslation();
  const {describeHeldAmount} = useBalanceTexts(account);
  const direction = getSettlementDirection(account);
  return (
    <View style={styles.personRow}>
      <View style={styles.person}>
        <BalanceRow
          testID="account-row"
          avatar={<AccountAvatar account={account} />}
          title={account.name}
          subtitle={describeHeldAmount(account.displayedMinor)}
          onPress={onPress}
        />
      </View>
      <Button
        label={t(`settleUp.${direction}.action`)}
        accessibilityLabel={t(`settleUp.${direction}.title`, {
          name: account.name,
        })}
        variant="tonal"
        isSmall
        onPress={onSettle}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  personRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.cardPadding,
  },
  person: {flex: 1},
  button: {maxWidth: '40%'},
});
