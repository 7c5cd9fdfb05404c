import {createSelector} from '@reduxjs/toolkit';
import {toAccountView, type Balances} from '../../domain/balances/accountViews';
import {getUnsentEffectMinor} from '../../domain/balances/ownCash';
import {sumAmounts} from '../../domain/money';
import type {RootState} from '../rootReducer';
import {selectUnsentChanges} from '../transactions/transactionSelectors';

export const selectBalances = createSelector(
  [
    (state: RootState) => state.offlineCache.moneyAccounts,
    (state: RootState) => state.offlineCache.settings,
    (state: RootState) => state.offlineCache.paymentMethods,
    selectUnsentChanges,
    (state: RootState) => state.session.user?.id,
  ],
  (
    moneyAccounts,
    settings,
    paymentMethods,
    unsentChanges,
    userId,
  ): Balances | undefined => {
    if (!moneyAccounts || !settings || !paymentMethods) {
      return undefined;
    }
    const accounts = moneyAccounts.map(account => {
      const changes = account.user_id === userId ? unsentChanges : [];
      const queuedMinor = sumAmounts(
        changes.map(({unsent, synced}) =>
          getUnsentEffectMinor(unsent, synced, account, paymentMethods),
        ),
      );
      return toAccountView(account, paymentMethods, queuedMinor);
    });
    return {accounts, settings, paymentMethods};
  },
);
