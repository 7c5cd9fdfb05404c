import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../components/common/Logo';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {TextLink} from '../../components/common/TextLink';
import {FailureNotice} from '../../components/feedback/Notice';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {
  SchoolFields,
  type SchoolFormValues,
  type SchoolPickerFields,
} from '../../components/school/SchoolFields';
import type {ApiFailure} from '../../domain/failure';

interface SchoolSetupScreenProps extends SchoolPickerFields {
  displayName: string;
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onSubmit: (values: SchoolFormValues) => void;
  onSignOut: () => void;
}

export function SchoolSetupScreen({
  displayName,
  failure,
  isSubmitting,
  onSubmit,
  onSignOut,
  ...pickerFields
}: SchoolSetupScreenProps) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm<SchoolFormValues>({
    defaultValues: {school_name: ''},
  });
  return (
    <Screen statusBarColor="background">
      <ScrollContent>
        <View style={styles.welcome}>
          <Logo size={56} />
          <AppText
            variant="bodyStrong"
            color="primary"
            isCentered
            style={styles.greeting}>
            {t('schoolSetup.greeting', {name: displayName})}
          </AppText>
          <AppText variant="brand" role="heading" isCentered>
            {t('schoolSetup.title')}
          </AppText>
          <AppText color="onSurfaceVariant" isCentered style={styles.message}>
            {t('schoolSetup.message')}
          </AppText>
        </View>
        <SchoolFields control={control} {...pickerFields} />
        <TextLink
          label={t('signOut.action')}
          onPress={onSignOut}
          style={styles.signOut}
        />
      </ScrollContent>
      <ScreenFooter>
        <FailureNotice failure={failure} />
        <Button
          label={t('schoolSetup.submit')}
          isLoading={isSubmitting}
          onPress={() => void handleSubmit(onSubmit)()}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {alignItems: 'center', gap: 2, paddingBottom: 8},
  greeting: {marginTop: 12},
  message: {maxWidth: 290},
  signOut: {alignSelf: 'center'},
});
