import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {User} from '../../types/api.generated';
import {radii} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {HeaderLink} from '../layout/HeaderCard';
import {TabHeader} from '../layout/TabHeader';
import {InitialsAvatar} from '../common/InitialsAvatar';

interface SettingsHeaderProps {
  user: User;
  onOpenProfile: () => void;
}

export function SettingsHeader({user, onOpenProfile}: SettingsHeaderProps) {
  const {t} = useTranslation();
  return (
    <TabHeader title={t('tabs.Settings')}>
      <HeaderLink onPress={onOpenProfile} style={styles.card}>
        <InitialsAvatar name={user.display_name} size={48} variant="header" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color="onHeader">
            {user.display_name} · {t(`roles.${user.role}`)}
          </AppText>
          <AppText variant="caption" color="onHeader" numberOfLines={1}>
            {user.email}
          </AppText>
        </View>
      </HeaderLink>
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 16, borderRadius: radii.headerCard},
  texts: {flex: 1},
});
