import {useTranslation} from 'react-i18next';
import type {BiometryType} from '../../platform/credentials';
import {BIOMETRY_ICONS} from '../auth/biometryIcons';
import {ToggleIndicator} from '../forms/ToggleIndicator';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';

interface SecuritySectionProps {
  /** Null if biometric unlock is not offered. */
  biometryType: BiometryType | null;
  isBiometricEnabled: boolean;
  passkeyCount: number | undefined;
  onToggleBiometrics: () => void;
  onOpen: (route: 'Passkeys' | 'ChangePassword' | 'Devices') => void;
}

export function SecuritySection({
  biometryType,
  isBiometricEnabled,
  passkeyCount,
  onToggleBiometrics,
  onOpen,
}: SecuritySectionProps) {
  const {t} = useTranslation();
  return (
    <Section title={t('settings.sections.security')}>
      <ListGroup>
        {biometryType && (
          <ListRow
            icon={BIOMETRY_ICONS[biometryType]}
            title={t(`auth.unlockWith.${biometryType}`)}
            role="switch"
            aria-checked={isBiometricEnabled}
            trailing={<ToggleIndicator isOn={isBiometricEnabled} />}
            onPress={onToggleBiometrics}
          />
        )}
        <ListRow
          icon="key-outline"
          title={t('passkeys.title')}
          value={passkeyCount ? passkeyCount.toString() : undefined}
          onPress={() => onOpen('Passkeys')}
        />
        <ListRow
          icon="lock-outline"
          title={t('changePassword.title')}
          onPress={() => onOpen('ChangePassword')}
        />
        <ListRow
          icon="cellphone-link"
          title={t('devices.title')}
          onPress={() => onOpen('Devices')}
        />
      </ListGroup>
    </Section>
  );
}
