import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {UnsentChangeCard} from '../../components/auth/UnsentChangeCard';
import {Button} from '../../components/common/Button';
import {Introduction} from '../../components/common/Introduction';
import {FailureNotice, Notice} from '../../components/feedback/Notice';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScrollContent} from '../../components/layout/ScrollContent';
import type {
  DeletedAccount,
  UnsentChange,
} from '../../domain/auth/deletedAccount';
import type {ApiFailure} from '../../domain/failure';

interface DeletedAccountScreenProps {
  account: DeletedAccount;
  failure: ApiFailure | null;
  onShare: () => void;
  onShareReceipts: (change: UnsentChange) => void;
  onRemove: () => void;
  /** Offered instead of `onRemove` when nothing is unsent. */
  onClose: () => void;
}

export function DeletedAccountScreen({
  account,
  failure,
  onShare,
  onShareReceipts,
  onRemove,
  onClose,
}: DeletedAccountScreenProps) {
  const {t} = useTranslation();
  const count = account.unsentChanges.length;
  return (
    <Screen statusBarColor="background">
      <ScrollContent>
        <View style={styles.content}>
          <Introduction
            icon="account-off-outline"
            title={t('deletedAccount.title')}
            message={t('deletedAccount.message')}
          />
          {count > 0 && (
            <Notice
              tone="warning"
              icon="cloud-alert-outline"
              title={t('deletedAccount.unsent', {count})}
              detail={t('deletedAccount.unsentDetail', {count})}
            />
          )}
          {account.unsentChanges.map((change, index) => (
            <UnsentChangeCard
              key={index}
              change={change}
              references={account}
              onShareReceipts={() => onShareReceipts(change)}
            />
          ))}
        </View>
      </ScrollContent>
      <ScreenFooter>
        <FailureNotice failure={failure} />
        {count > 0 ? (
          <>
            <Button
              label={t('deletedAccount.share')}
              icon="export-variant"
              onPress={onShare}
            />
            <Button
              label={t('deletedAccount.remove')}
              variant="dangerOutlined"
              onPress={onRemove}
            />
          </>
        ) : (
          <Button label={t('deletedAccount.close')} onPress={onClose} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: 12},
});
