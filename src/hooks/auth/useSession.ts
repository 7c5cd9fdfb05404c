import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../useAppStore';

export function useSession() {
  return useAppSelector(
    ({session, device}) => ({
      status: session.status,
      user: session.user,
      isRemembered: session.isRemembered,
      isBiometricEnabled: session.isBiometricEnabled,
      endReason: session.endReason,
      deletedAccount: session.deletedAccount,
      biometryType: device.biometryType,
    }),
    shallowEqual,
  );
}
