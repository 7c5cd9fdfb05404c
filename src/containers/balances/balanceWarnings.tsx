import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {summarizeAccounts} from '../../domain/balances/accountViews';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useActiveBalances} from '../../hooks/balances/useBalances';
import {useFormatters} from '../../i18n/formatters';

/** Names what a user holds or is owed, before they are deactivated or deleted. */
export function HeldMoneyWarning({userId}: {userId: string}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const isSelf = useCurrentUser().id === userId;
  const account = useActiveBalances()?.accounts.find(
    ({user_id}) => user_id === userId,
  );
  if (!account || account.displayedMinor === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cash"
      title={t(
        account.displayedMinor > 0
          ? 'balanceWarnings.holds'
          : 'balanceWarnings.isOwed',
        {
          context: isSelf ? 'self' : undefined,
          name: account.name,
          amount: formatMoney(Math.abs(account.displayedMinor), account),
        },
      )}
      detail={t('balanceWarnings.userDetail')}
    />
  );
}

/** Names the balances that a change of the school's currency ends. */
export function BalancesCurrencyWarning() {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const balances = useActiveBalances();
  if (!balances) {
    return null;
  }
  const {schoolMinor, heldMinor, owedMinor} = summarizeAccounts(
    balances.accounts,
  );
  return (
    <Notice
      tone="warning"
      icon="bank-outline"
      title={t('balanceWarnings.currencyTitle')}
      detail={t('balanceWarnings.currencyDetail', {
        school: formatMoney(schoolMinor, balances.settings),
        held: formatMoney(heldMinor, balances.settings),
        owed: formatMoney(owedMinor, balances.settings),
      })}
    />
  );
}
