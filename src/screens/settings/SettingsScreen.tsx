import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Notice} from '../../components/feedback/Notice';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {AppearanceSection} from '../../components/settings/AppearanceSection';
import {
  LegalSection,
  type LegalSectionActions,
} from '../../components/settings/LegalSection';
import {SettingsHeader} from '../../components/settings/SettingsHeader';
import type {Appearance} from '../../domain/settings/preferences';
import type {User} from '../../types/api.generated';

interface SettingsScreenProps extends LegalSectionActions {
  user: User;
  appearance: Appearance;
  appVersion: string;
  schoolSection: ReactNode;
  securitySection: ReactNode;
  onOpenProfile: () => void;
  onChangeAppearance: (appearance: Appearance) => void;
  onSignOut: () => void;
}

export function SettingsScreen({
  user,
  appearance,
  appVersion,
  schoolSection,
  securitySection,
  onOpenProfile,
  onChangeAppearance,
  onSignOut,
  ...legalActions
}: SettingsScreenProps) {
  const {t} = useTranslation();
  const isDeletionRequested = user.deletion_requested_at !== null;
  return (
    <Screen>
      <ScrollContent
        header={<SettingsHeader user={user} onOpenProfile={onOpenProfile} />}>
        {isDeletionRequested && (
          <Notice
            tone="warning"
            icon="account-remove-outline"
            title={t('accountDeletion.requested')}
            detail={t('accountDeletion.requestedDetail')}
            onPress={legalActions.onCancelDeletion}
          />
        )}
        {schoolSection}
        {securitySection}
        <AppearanceSection
          appearance={appearance}
          onChange={onChangeAppearance}
        />
        <LegalSection
          isDeletionRequested={isDeletionRequested}
          {...legalActions}
        />
        <Button
          label={t('signOut.action')}
          icon="logout"
          variant="outlined"
          onPress={onSignOut}
        />
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('settings.version', {version: appVersion})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
