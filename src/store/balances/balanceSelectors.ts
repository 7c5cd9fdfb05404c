import {createSelector} from '@reduxjs/toolkit';
import {toAccountView, type Balances} from '../../domain/balances/accountViews';
import {sumQueuedMinor} from '../../domain/balances/ownCash';
import type {RootState} from '../rootReducer';

export const selectBalances = createSelector(
  [
    (state: RootState) => state.offlineCache.moneyAccounts,
    (state: RootState) => state.offlineCache.settings,
    (state: RootState) => state.offlineCache.paymentMethods,
    (state: RootState) => state.offlineCache.firstPage,
    (state: RootState) => state.outbox.stored.entries,
    (state: RootState) => state.session.user?.id,
  ],
  (
    moneyAccounts,
    settings,
    paymentMethods,
    firstPage,
    outboxItems,
    userId,
  ): Balances | undefined => {
    if (!moneyAccounts || !settings || !paymentMethods) {
      return undefined;
    }
    const accounts = moneyAccounts.map(account => {
      const items =
        account.user_id === userId ? Object.values(outboxItems) : [];
      const queuedMinor = sumQueuedMinor(
        items,
        firstPage?.items ?? [],
        account,
        paymentMethods,
      );
      return toAccountView(account, paymentMethods, queuedMinor);
    });
    return {accounts, settings, paymentMethods};
  },
);
