import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormTextField} from '../../components/forms/FormTextField';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {
  getRequiredTextRules,
  getSubmitKeyProps,
} from '../../components/forms/fieldProps';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {ROLE_ICONS} from '../../components/users/RolePicker';
import {InitialsAvatar} from '../../components/common/InitialsAvatar';
import {formatCalendarDate} from '../../domain/dates';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import {useFormatters} from '../../i18n/formatters';
import type {User} from '../../types/api.generated';

export type ProfileValues = Pick<User, 'display_name'>;

interface ProfileScreenProps extends FormRouteProps<ProfileValues> {
  user: User;
}

export function ProfileScreen({user, ...formProps}: ProfileScreenProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const form = useForm({defaultValues: {display_name: user.display_name}});
  const creationDate = formatCalendarDate(new Date(user.created_at));

  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('profile.title')}
      submitLabel={t('common.save')}
      fieldsByFailureCode={{
        display_name_taken: 'display_name',
        display_name_unreadable: 'display_name',
      }}>
      <View style={styles.avatar}>
        <InitialsAvatar name={user.display_name} size={80} />
      </View>
      <FormTextField
        control={form.control}
        name="display_name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        rules={getRequiredTextRules(
          t('profile.nameRequired'),
          MAX_TEXT_LENGTHS.displayName,
        )}
        {...getSubmitKeyProps(form, formProps.onSubmit)}
      />
      <ListGroup>
        <ListRow
          accessible
          icon="email-outline"
          title={t('auth.email')}
          subtitle={user.email}
        />
        <ListRow
          accessible
          icon={ROLE_ICONS[user.role]}
          title={t('profile.role')}
          subtitle={t(`roles.${user.role}`)}
        />
        <ListRow
          accessible
          icon="calendar-outline"
          title={t('profile.memberSince')}
          subtitle={formatDate(creationDate, 'monthYear')}
        />
      </ListGroup>
    </GuardedFormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', paddingTop: 8},
});
