import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BIOMETRY_ICONS} from '../../components/auth/biometryIcons';
import {
  getCurrentPasswordFieldProps,
  getEmailFieldProps,
} from '../../components/forms/credentialFields';
import {Logo} from '../../components/common/Logo';
import {RememberMeSwitch} from '../../components/auth/RememberMeSwitch';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {TextLink} from '../../components/common/TextLink';
import {FailureNotice, Notice} from '../../components/feedback/Notice';
import {FormTextField} from '../../components/forms/FormTextField';
import {getNextKeyProps} from '../../components/forms/fieldProps';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import type {ApiFailure} from '../../domain/failure';
import type {SessionEndReason} from '../../domain/auth/session';
import type {LegalDocument} from '../../navigation/routes';
import type {BiometryType} from '../../platform/credentials';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';

export interface SignInValues {
  email: string;
  password: string;
  rememberMe: boolean;
}

export type SignInMethod = 'password' | 'passkey';

interface SignInScreenProps {
  initialEmail: string;
  endReason: SessionEndReason | null;
  failure: ApiFailure | null;
  pendingMethod: SignInMethod | null;
  isPasskeySupported: boolean;
  /** Non-null while a locked session can still be unlocked. */
  biometryType: BiometryType | null;
  onSubmit: (values: SignInValues) => void;
  onUsePasskey: (rememberMe: boolean) => void;
  onUnlock: () => void;
  onForgotPassword: (email: string) => void;
  onAcceptInvitation: (email: string) => void;
  onOpenLegalDocument: (document: LegalDocument) => void;
}

export function SignInScreen(props: SignInScreenProps) {
  const {endReason, failure, pendingMethod, biometryType} = props;
  const {t} = useTranslation();
  const isCompact = useIsCompactLayout();
  const form = useForm<SignInValues>({
    defaultValues: {email: props.initialEmail, password: '', rememberMe: true},
  });
  const {control, handleSubmit, getValues} = form;
  const submitForm = () => void handleSubmit(props.onSubmit)();

  return (
    <Screen statusBarColor="background">
      <ScrollContent>
        <View style={[styles.form, !isCompact && styles.insetForm]}>
          <View style={[styles.brand, !isCompact && styles.regularBrand]}>
            <Logo size={isCompact ? 44 : 64} />
            <AppText
              variant="brand"
              role="heading"
              maxFontSizeMultiplier={1.5}
              style={styles.name}>
              {t('common.appName')}
            </AppText>
            <AppText color="onSurfaceVariant" isCentered>
              {t('auth.tagline')}
            </AppText>
          </View>
          {endReason && !failure && (
            <Notice
              tone="info"
              icon="information-outline"
              title={t(`auth.endReasons.${endReason}`)}
            />
          )}
          <FormTextField
            control={control}
            name="email"
            {...getEmailFieldProps()}
            {...getNextKeyProps(form, 'password')}
          />
          <FormTextField
            control={control}
            name="password"
            {...getCurrentPasswordFieldProps()}
            labelLink={{
              label: t('auth.forgotPassword'),
              onPress: () => props.onForgotPassword(getValues('email')),
            }}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          <RememberMeSwitch control={control} name="rememberMe" />
          <FailureNotice failure={failure} />
          <View style={styles.actions}>
            <Button
              label={t('auth.signIn')}
              isLoading={pendingMethod === 'password'}
              isDisabled={pendingMethod === 'passkey'}
              onPress={submitForm}
            />
            {biometryType && (
              <Button
                label={t(`auth.unlockWith.${biometryType}`)}
                icon={BIOMETRY_ICONS[biometryType]}
                variant="outlined"
                isDisabled={pendingMethod !== null}
                onPress={props.onUnlock}
              />
            )}
            {props.isPasskeySupported && (
              <Button
                label={t('auth.usePasskey')}
                icon="key-outline"
                variant="outlined"
                isLoading={pendingMethod === 'passkey'}
                isDisabled={pendingMethod === 'password'}
                onPress={() => props.onUsePasskey(getValues('rememberMe'))}
              />
            )}
            <TextLink
              label={t('auth.haveInvitation')}
              onPress={() => props.onAcceptInvitation(getValues('email'))}
            />
          </View>
        </View>
        <View style={styles.legalLinks}>
          <TextLink
            isMuted
            label={t('legal.privacy')}
            onPress={() => props.onOpenLegalDocument('privacy')}
          />
          <AppText variant="caption" color="onSurfaceVariant" aria-hidden>
            ·
          </AppText>
          <TextLink
            isMuted
            label={t('legal.terms')}
            onPress={() => props.onOpenLegalDocument('terms')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {flexGrow: 1, justifyContent: 'center', gap: 16},
  insetForm: {paddingHorizontal: 8},
  brand: {alignItems: 'center', gap: 4},
  regularBrand: {marginBottom: 12},
  name: {marginTop: 10},
  actions: {gap: 12},
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginBottom: -20,
  },
});
