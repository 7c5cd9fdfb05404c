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
  expired: {tone: 'danger', icon: 'email-alert-outline'},
};

interface InvitationSectionProps {
  state: UnacceptedState;
  onResend: () => void;
}

export function InvitationSection({state, onResend}: InvitationSectionProps) {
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
          icon="email-sync-outline"
          title={t('invitation.resend')}
          subtitle={t('invitation.resendHint')}
          onPress={onResend}
        />
      </ListGroup>
    </Section>
  );
}
