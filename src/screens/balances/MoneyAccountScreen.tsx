import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AccountHeader} from '../../components/balances/AccountHeader';
import {
  AccountLineList,
  type AccountLineListProps,
} from '../../components/balances/AccountLineList';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {ButtonRow} from '../../components/layout/ButtonRow';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {StackHeader} from '../../components/layout/StackHeader';
import {
  getSettlementDirection,
  isSchoolAccount,
} from '../../domain/balances/accountViews';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';

export type AccountAction = 'menu' | 'check' | 'move' | 'settle';

interface MoneyAccountScreenProps extends AccountLineListProps {
  isOwn: boolean;
  /** Replaces the actions of an archived account. */
  restoreButton: ReactNode;
  onAction: (action: AccountAction) => void;
  onBack: () => void;
}

export function MoneyAccountScreen({
  isOwn,
  restoreButton,
  onAction,
  onBack,
  ...listProps
}: MoneyAccountScreenProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {account, rowContext} = listProps;
  return (
    <Screen>
      <StackHeader
        title={isOwn ? t('accountLines.ownTitle') : account.name}
        action={
          isSchoolAccount(account) &&
          !account.archived && (
            <IconButton
              icon="dots-horizontal"
              label={t('balances.moreActions')}
              color="onHeader"
              onPress={() => onAction('menu')}
            />
          )
        }
        onBack={onBack}
      />
      <AccountHeader account={account} isOwn={isOwn} />
      <AccountLineList {...listProps} />
      {rowContext.viewerRole === 'admin' ? (
        <ScreenFooter>
          {account.archived ? (
            restoreButton
          ) : (
            <AccountButtons account={account} onAction={onAction} />
          )}
        </ScreenFooter>
      ) : (
        <View style={{height: insets.bottom}} />
      )}
    </Screen>
  );
}

function AccountButtons({
  account,
  onAction,
}: Pick<MoneyAccountScreenProps, 'account' | 'onAction'>) {
  const {t} = useTranslation();
  const isCompact = useIsCompactLayout();
  return isSchoolAccount(account) ? (
    <ButtonRow>
      <Button
        label={t(isCompact ? 'balanceChecks.submit' : 'balanceChecks.title')}
        accessibilityLabel={t('balanceChecks.title')}
        variant="outlined"
        onPress={() => onAction('check')}
      />
      <Button label={t('transfers.title')} onPress={() => onAction('move')} />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button
        label={t('transfers.title')}
        variant="outlined"
        onPress={() => onAction('move')}
      />
      <Button
        label={t(`settleUp.${getSettlementDirection(account)}.action`)}
        onPress={() => onAction('settle')}
      />
    </ButtonRow>
  );
}
