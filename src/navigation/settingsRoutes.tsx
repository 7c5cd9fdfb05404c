import {CloseBooksContainer} from '../containers/closing/CloseBooksContainer';
import {CategoriesContainer} from '../containers/school/CategoriesContainer';
import {CategoryFormContainer} from '../containers/school/CategoryFormContainer';
import {
  CategoryOrderContainer,
  PaymentMethodOrderContainer,
} from '../containers/school/orderContainers';
import {PaymentMethodFormContainer} from '../containers/school/PaymentMethodFormContainer';
import {PaymentMethodsContainer} from '../containers/school/PaymentMethodsContainer';
import {
  CurrencyPickerContainer,
  TimeZonePickerContainer,
} from '../containers/school/pickerContainers';
import {SchoolContainer} from '../containers/school/SchoolContainer';
import {SchoolSetupContainer} from '../containers/school/SchoolSetupContainer';
import {AddPasskeyContainer} from '../containers/settings/AddPasskeyContainer';
import {ChangePasswordContainer} from '../containers/settings/ChangePasswordContainer';
import {DevicesContainer} from '../containers/settings/DevicesContainer';
import {PasskeysContainer} from '../containers/settings/PasskeysContainer';
import {ProfileContainer} from '../containers/settings/ProfileContainer';
import {SupportContainer} from '../containers/settings/SupportContainer';
import {CorrectInvitationContainer} from '../containers/users/CorrectInvitationContainer';
import {DeletionRequestsContainer} from '../containers/users/DeletionRequestsContainer';
import {InviteUserContainer} from '../containers/users/InviteUserContainer';
import {UserDetailContainer} from '../containers/users/UserDetailContainer';
import {UsersContainer} from '../containers/users/UsersContainer';
import type {Settings, TransactionType, User} from '../types/api.generated';
import {AppStack} from './stacks';

export type SchoolFormRoute = 'School' | 'SchoolSetup';

/** The unsaved choices that the picker screens have returned. */
type SchoolFormParams = {currency?: string; timeZone?: string} | undefined;

type PickerParams = {formRoute: SchoolFormRoute; selectedValue: string};

export type SettingsRouteParams = {
  Profile: undefined;
  ChangePassword: undefined;
  Passkeys: undefined;
  AddPasskey: undefined;
  Devices: undefined;
  Support: undefined;
  Users: undefined;
  UserDetail: {userId: string};
  InviteUser: undefined;
  CorrectInvitation: {user: User};
  DeletionRequests: undefined;
  Categories: undefined;
  CategoryForm: {type: TransactionType; categoryId?: string};
  CategoryOrder: {type: TransactionType};
  PaymentMethods: undefined;
  PaymentMethodForm: {paymentMethodId?: string};
  PaymentMethodOrder: undefined;
  School: SchoolFormParams;
  SchoolSetup: SchoolFormParams;
  CurrencyPicker: PickerParams;
  TimeZonePicker: PickerParams;
  /** `through` is the initial last day to close. */
  CloseBooks: {through: string} | undefined;
};

const {Group, Screen} = AppStack;

export const accountRoutes = (
  <>
    <Screen name="Profile" component={ProfileContainer} />
    <Screen name="ChangePassword" component={ChangePasswordContainer} />
    <Screen name="Passkeys" component={PasskeysContainer} />
    <Screen name="AddPasskey" component={AddPasskeyContainer} />
    <Screen name="Devices" component={DevicesContainer} />
    <Screen name="Support" component={SupportContainer} />
  </>
);

/** `navigationKey` closes an open picker when the route of its form is removed. */
function renderPickerRoutes(formRoute: SchoolFormRoute) {
  return (
    <Group navigationKey={formRoute}>
      <Screen name="CurrencyPicker" component={CurrencyPickerContainer} />
      <Screen name="TimeZonePicker" component={TimeZonePickerContainer} />
    </Group>
  );
}

export const adminRoutes = (
  <>
    <Screen name="Users" component={UsersContainer} />
    <Screen name="UserDetail" component={UserDetailContainer} />
    <Screen name="InviteUser" component={InviteUserContainer} />
    <Screen name="CorrectInvitation" component={CorrectInvitationContainer} />
    <Screen name="DeletionRequests" component={DeletionRequestsContainer} />
    <Screen name="Categories" component={CategoriesContainer} />
    <Screen name="CategoryForm" component={CategoryFormContainer} />
    <Screen name="CategoryOrder" component={CategoryOrderContainer} />
    <Screen name="PaymentMethods" component={PaymentMethodsContainer} />
    <Screen name="PaymentMethodForm" component={PaymentMethodFormContainer} />
    <Screen name="PaymentMethodOrder" component={PaymentMethodOrderContainer} />
    <Screen name="CloseBooks" component={CloseBooksContainer} />
    <Screen name="School" component={SchoolContainer} />
    {renderPickerRoutes('School')}
  </>
);

export function renderSetupRoutes(settings: Settings) {
  return (
    <>
      <Screen name="SchoolSetup">
        {() => <SchoolSetupContainer settings={settings} />}
      </Screen>
      {renderPickerRoutes('SchoolSetup')}
    </>
  );
}
