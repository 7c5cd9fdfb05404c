import * as auth from './auth';
import * as common from './common';
import * as dashboard from './dashboard';
import * as failures from './failures';
import * as platform from './platform';
import * as exporting from './reports/exporting';
import * as reports from './reports/reports';
import * as closing from './settings/closing';
import * as school from './settings/school';
import * as settings from './settings/settings';
import * as users from './settings/users';
import * as approvals from './transactions/approvals';
import * as attachments from './transactions/attachments';
import * as transactionDetail from './transactions/transactionDetail';
import * as transactionForm from './transactions/transactionForm';
import * as transactionList from './transactions/transactionList';

/** Each export of these modules is the first segment of its keys. */
export const en = {
  ...auth,
  ...common,
  ...dashboard,
  ...failures,
  ...platform,
  ...exporting,
  ...reports,
  ...closing,
  ...school,
  ...settings,
  ...users,
  ...approvals,
  ...attachments,
  ...transactionDetail,
  ...transactionForm,
  ...transactionList,
};
