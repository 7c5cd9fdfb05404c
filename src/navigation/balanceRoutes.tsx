import {BalancesContainer} from '../containers/balances/BalancesContainer';
import {BalancesSetupContainer} from '../containers/balances/BalancesSetupContainer';
import {MoneyAccountContainer} from '../containers/balances/MoneyAccountContainer';
import {MoneyAccountFormContainer} from '../containers/balances/MoneyAccountFormContainer';
import type {Role} from '../types/api.generated';
import {AppStack} from './stacks';

export type BalanceRouteParams = {
  Balances: undefined;
  BalancesSetup: undefined;
  /** `checkDate` is the date that Check balance proposes. */
  MoneyAccount: {accountId: string; checkDate?: string};
  MoneyAccountForm: {accountId?: string};
};

const {Group, Screen} = AppStack;

/** `navigationKey` closes an open account when a change of role may have ended access to it. */
export function renderBalanceRoutes(role: Role) {
  return (
    <Group navigationKey={role}>
      <Screen name="MoneyAccount" component={MoneyAccountContainer} />
      {role === 'admin' && (
        <>
          <Screen name="Balances" component={BalancesContainer} />
          <Screen name="BalancesSetup" component={BalancesSetupContainer} />
          <Screen
            name="MoneyAccountForm"
            component={MoneyAccountFormContainer}
          />
        </>
      )}
    </Group>
  );
}
