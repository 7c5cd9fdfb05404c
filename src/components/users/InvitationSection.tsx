import {useTranslation} from 'react-i18next';
import type {InvitationState} from '../../types/api.generated';
import type {Tone} from '../../styles/colors';
import type {IconName} from '../common/Icon';
import {Notice} from '../feedback/Notice';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';

type UnacceptedState = Exclude<InvitationState, 'accepted'>;

const STATE_STYLES: Record<UnacceptedState, {tone: Tone; icon: IconName}> = {
  queued: {tone: 'info', icon: 'email-fast-outline'},
  sent: {tone: 'warning', icon: 'clock-outline'},
  failed: {tone: 'danger', icon: 'email-remove-outline'},
  expired: {tone: 'danger', icon: 'email-alert-outline'},
};

interface InvitationSectionProps {
  state: UnacceptedState;
  onResend: () => void;
  onCorrect: () => void;
  onWithdraw: () => void;
}

export function InvitationSection({
  state,
  onResend,
  onCorrect,
  onWithdraw,
}: InvitationSectionProps) {
  const {t} = useTranslation();
  return (
    <Section title={t('invitation.title')}>
      <Notice
        {...STATE_STYLES[state]}
        title={t(`invitation.states.${state}.title`)}
        detail={t(`invitation.states.${state}.detail`)}
      />
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title={t('invitation.correct')}
          subtitle={t('invitation.correctHint')}
          onPress={onCorrect}
        />
        <ListRow
          icon="email-sync-outline"
          title={t('invitation.resend')}
          subtitle={t('invitation.resendHint')}
          onPress={onResend}
        />
        <ListRow
          icon="email-off-outline"
          title={t('invitation.withdraw')}
          subtitle={t('invitation.withdrawHint')}
          isDestructive
          onPress={onWithdraw}
        />
      </ListGroup>
    </Section>
  );
}
