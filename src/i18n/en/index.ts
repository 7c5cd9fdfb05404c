import * as auth from './auth';
import * as balances from './balances';
import * as common from './common';
import * as corrections from './corrections';
import * as recurring from './recurring';
import * as dashboard from './dashboard';
import * as failures from './failures';
import * as exporting from './exports';
import * as reports from './reports';
import * as closing from './closing';
import * as school from './school';
import * as settings from './settings';
import * as students from './students';
import * as users from './users';
import * as approvals from './approvals';
import * as attachments from './attachments';
import * as gettingStarted from './gettingStarted';
import * as imports from './imports';
import * as outbox from './outbox';
import * as transactionDetail from './transactionDetail';
import * as transactionForm from './transactionForm';
import * as transactionList from './transactionList';

/** Each export of these modules is the first segment of its keys. */
export const en = {
  ...auth,
  ...balances,
  ...common,
  ...corrections,
  ...recurring,
  ...dashboard,
  ...failures,
  ...exporting,
  ...imports,
  ...gettingStarted,
  ...reports,
  ...closing,
  ...school,
  ...settings,
  ...students,
  ...users,
  ...approvals,
  ...attachments,
  ...outbox,
  ...transactionDetail,
  ...transactionForm,
  ...transactionList,
};
