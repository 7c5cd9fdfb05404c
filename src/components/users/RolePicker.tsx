import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Role} from '../../types/api.generated';
import type {IconName} from '../common/Icon';
import {ListGroup} from '../layout/ListGroup';
import {RadioRow} from '../forms/RadioRow';

const ROLES: Role[] = ['staff', 'admin'];

export const ROLE_ICONS: Record<Role, IconName> = {
  staff: 'account-music-outline',
  admin: 'shield-account-outline',
};

interface RolePickerProps {
  selectedRole: Role;
  onSelect: (role: Role) => void;
}

export function RolePicker({selectedRole, onSelect}: RolePickerProps) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('profile.role')}>
      <ListGroup>
        {ROLES.map(role => (
          <RadioRow
            key={role}
            icon={ROLE_ICONS[role]}
            title={t(`roles.${role}`)}
            subtitle={t(`roleChange.descriptions.${role}`)}
            isSelected={role === selectedRole}
            onPress={() => onSelect(role)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
