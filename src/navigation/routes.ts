import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type {TransactionFilters} from '../domain/transactionList/transactionFilters';
import type {BalanceRouteParams} from './balanceRoutes';
import type {ImportRouteParams} from './importRoutes';
import type {SettingsRouteParams} from './settingsRoutes';
import type {StudentRouteParams} from './studentRoutes';
import type {TransactionRouteParams} from './transactionRoutes';

export type LegalDocument = 'privacy' | 'terms';

/** The legal pages are reachable both signed in and signed out. */
export type LegalRouteParams = {Legal: {document: LegalDocument}};

export type AuthStackParams = LegalRouteParams & {
  Unlock: undefined;
  SignIn: undefined;
  ForgotPassword: {email: string};
  SetPassword: {purpose: 'invitation' | 'reset'; email: string};
};

export type TabParams = {
  Dashboard: undefined;
  /** `filters` replaces the tab's current filters and search. */
  Transactions: {filters: TransactionFilters} | undefined;
  Approvals: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type AppStackParams = LegalRouteParams &
  BalanceRouteParams &
  TransactionRouteParams &
  StudentRouteParams &
  ImportRouteParams &
  SettingsRouteParams & {Tabs: NavigatorScreenParams<TabParams> | undefined};

export type AuthRouteProps<Name extends keyof AuthStackParams> =
  StackScreenProps<AuthStackParams, Name>;

export type AppRouteProps<Name extends keyof AppStackParams> = StackScreenProps<
  AppStackParams,
  Name
>;

export type TabRouteProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<AppStackParams>
>;

export type AppNavigation = StackNavigationProp<AppStackParams>;
