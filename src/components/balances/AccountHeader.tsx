import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  isSchoolAccount,
  type AccountView,
} from '../../domain/balances/accountViews';
import {AppText} from '../common/AppText';
import {FixedBarTextScale} from '../common/FixedBarTextScale';
import {LargeFigure} from '../common/LargeFigure';
import {StackHeaderExtension} from '../layout/StackHeader';
import {useBalanceTexts} from './balanceTexts';

function getCaptionKey(account: AccountView, isOwn: boolean) {
  if (isSchoolAccount(account)) {
    return account.archived ? 'archive.section' : 'accountLines.schoolCaption';
  }
  if (account.displayedMinor < 0) {
    return isOwn ? 'balances.tile.owed' : 'accountLines.owedCaption';
  }
  return isOwn ? 'balances.tile.held' : 'accountLines.heldCaption';
}

export function AccountHeader({
  account,
  isOwn,
}: {
  account: AccountView;
  isOwn: boolean;
}) {
  const {t} = useTranslation();
  const {formatAmount, formatMagnitude} = useBalanceTexts(account);
  const isSchools = isSchoolAccount(account);
  const formatFigure = isSchools ? formatAmount : formatMagnitude;
  const notes = [
    account.pending_minor !== 0 &&
      t(isSchools ? 'balances.excludesWaiting' : 'balances.includesWaiting', {
        amount: formatAmount(account.pending_minor),
      }),
    account.queuedMinor !== 0 &&
      t('balances.includesQueued', {amount: formatAmount(account.queuedMinor)}),
  ].filter(Boolean);
  return (
    <StackHeaderExtension>
      <FixedBarTextScale>
        <View accessible testID="account-header">
          <LargeFigure
            text={formatFigure(account.displayedMinor)}
            variant="hero"
            isCentered
          />
          <AppText color="onHeader" isCentered>
            {t(getCaptionKey(account, isOwn))}
          </AppText>
          {notes.length > 0 && (
            <AppText variant="caption" color="onHeaderMuted" isCentered>
              {notes.join(' ')}
            </AppText>
          )}
        </View>
      </FixedBarTextScale>
    </StackHeaderExtension>
  );
}
