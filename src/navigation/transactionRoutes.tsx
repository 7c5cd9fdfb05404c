import {
  CardStyleInterpolators,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {AttachmentViewerContainer} from '../containers/attachments/AttachmentViewerContainer';
import {CorrectionLoader} from '../containers/corrections/CorrectionLoader';
import {DueNowContainer} from '../containers/recurring/DueNowContainer';
import {RecurringFormLoader} from '../containers/recurring/RecurringFormLoader';
import {RecurringListContainer} from '../containers/recurring/RecurringListContainer';
import {TransactionDetailLoader} from '../containers/transactionDetail/TransactionDetailLoader';
import {TransactionFormLoader} from '../containers/transactionForm/TransactionFormLoader';
import type {AttachmentView} from '../domain/attachments/attachments';
import type {CorrectionOriginal} from '../domain/corrections/correction';
import type {FormSource} from '../domain/transactionForm/formSource';
import type {TransactionReference} from '../domain/transactions/transactionView';
import type {TransactionStatus} from '../types/api.generated';
import {AppStack} from './stacks';

export type TransactionRouteParams = {
  /** Without parameters, the form is blank. */
  TransactionForm: FormSource | undefined;
  /** `savedStatus` is set by the form that has just saved the transaction. */
  TransactionDetail: TransactionReference & {savedStatus?: TransactionStatus};
  AttachmentViewer: {attachments: AttachmentView[]; initialIndex: number};
  Correction: {original: CorrectionOriginal};
  DueNow: undefined;
  RecurringList: undefined;
  /** Without `id`, the form is blank. */
  RecurringForm: {id?: string};
};

/** Slides up. The dismissal gesture is off because it would compete with scrolling and paging. */
const FULL_SCREEN_MODAL_OPTIONS: StackNavigationOptions = {
  cardStyleInterpolator: CardStyleInterpolators.forVerticalIOS,
  gestureDirection: 'vertical',
  gestureEnabled: false,
};

export const transactionRoutes = (
  <>
    <AppStack.Screen
      name="TransactionDetail"
      component={TransactionDetailLoader}
    />
    <AppStack.Group screenOptions={FULL_SCREEN_MODAL_OPTIONS}>
      <AppStack.Screen
        name="TransactionForm"
        component={TransactionFormLoader}
      />
      <AppStack.Screen
        name="AttachmentViewer"
        component={AttachmentViewerContainer}
      />
    </AppStack.Group>
  </>
);

export const adminTransactionRoutes = (
  <>
    <AppStack.Screen name="DueNow" component={DueNowContainer} />
    <AppStack.Screen name="RecurringList" component={RecurringListContainer} />
    <AppStack.Group screenOptions={FULL_SCREEN_MODAL_OPTIONS}>
      <AppStack.Screen name="RecurringForm" component={RecurringFormLoader} />
      <AppStack.Screen name="Correction" component={CorrectionLoader} />
    </AppStack.Group>
  </>
);
