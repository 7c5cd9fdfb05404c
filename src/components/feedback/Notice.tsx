import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ApiFailure} from '../../domain/failure';
import type {Tone} from '../../styles/colors';
import {radii, sizes, spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import type {Conflict} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {useConflictText} from './useConflictText';
import {useAnnouncement} from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  onPress?: () => void;
}

/** A tinted message inside a screen or a sheet. */
export function Notice({tone, icon, title, detail, onPress}: NoticeProps) {
  const {background, foreground} = useAppTheme().tones[tone];
  useAnnouncement(tone === 'danger' ? title : undefined);
  const style = [styles.notice, {backgroundColor: background}];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="control" style={{color: foreground}}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" style={{color: foreground}}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  ) : (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : 'status'}
      style={style}>
      {content}
    </View>
  );
}

function ConflictNotice({conflict}: {conflict: Conflict}) {
  const {t} = useTranslation();
  const title = useConflictText(conflict);
  useAnnouncement(title);
  return (
    <Notice
      tone="warning"
      icon="account-edit-outline"
      title={title}
      detail={t('conflicts.detail')}
    />
  );
}

/** Shows the message for `failure.code`. Renders nothing if `failure` is null. */
export function FailureNotice({failure}: {failure: ApiFailure | null}) {
  const {t} = useTranslation();
  if (failure?.conflict) {
    return <ConflictNotice conflict={failure.conflict} />;
  }
  return (
    failure && (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={t(`failures.${failure.code}`)}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
    borderRadius: radii.card,
  },
  texts: {flex: 1, gap: 2},
});
