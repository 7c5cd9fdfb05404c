import {StyleSheet, View} from 'react-native';
import type {User} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {InitialsAvatar} from '../common/InitialsAvatar';
import {UserBadge} from './UserBadge';

/** A user's identity, on an indigo header. */
export function UserHeader({user}: {user: User}) {
  return (
    <View style={styles.header}>
      <InitialsAvatar name={user.display_name} size={64} variant="header" />
      <View style={styles.texts}>
        <AppText
          variant="title"
          color="onHeader"
          role="heading"
          isCentered
          maxFontSizeMultiplier={1.5}>
          {user.display_name}
        </AppText>
        <AppText color="onHeaderMuted" isCentered selectable>
          {user.email}
        </AppText>
      </View>
      <UserBadge user={user} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: 10, paddingTop: 4},
  texts: {alignSelf: 'stretch'},
});
