import {
  CardStyleInterpolators,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {AttachmentViewerContainer} from '../containers/attachments/AttachmentViewerContainer';
import {TransactionDetailContainer} from '../containers/transactionDetail/TransactionDetailContainer';
import {TransactionFormContainer} from '../containers/transactionForm/TransactionFormContainer';
import type {AttachmentView} from '../domain/attachments/attachments';
import type {FormSource} from '../domain/transactionForm/formSource';
import type {TransactionReference} from '../domain/transactions/transactionView';
import {AppStack} from './stacks';

export type TransactionRouteParams = {
  /** Without parameters, the form is blank. */
  TransactionForm: FormSource | undefined;
  TransactionDetail: TransactionReference;
  AttachmentViewer: {attachments: AttachmentView[]; initialIndex: number};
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
      component={TransactionDetailContainer}
    />
    <AppStack.Group screenOptions={FULL_SCREEN_MODAL_OPTIONS}>
      <AppStack.Screen
        name="TransactionForm"
        component={TransactionFormContainer}
      />
      <AppStack.Screen
        name="AttachmentViewer"
        component={AttachmentViewerContainer}
      />
    </AppStack.Group>
  </>
);
