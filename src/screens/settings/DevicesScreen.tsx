import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {Section} from '../../components/layout/Section';
import {Footnote} from '../../components/common/Footnote';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {QueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import type {DeviceSession} from '../../types/api.generated';

export interface NamedSession {
  id: string;
  name: string;
}

interface DevicesScreenProps {
  query: QueryState<DeviceSession[]>;
  onRevoke: (session: NamedSession) => void;
  onRevokeOthers: () => void;
  onBack: () => void;
}

export function DevicesScreen({
  query,
  onRevoke,
  onRevokeOthers,
  onBack,
}: DevicesScreenProps) {
  const {t} = useTranslation();

  function renderGroup(sessions: DeviceSession[]) {
    return (
      <ListGroup>
        {sessions.map(session => (
          <DeviceRow key={session.id} session={session} onRevoke={onRevoke} />
        ))}
      </ListGroup>
    );
  }

  return (
    <QueryScreen
      title={t('devices.title')}
      query={query}
      offlineMessage={t('devices.offline')}
      skeletonRowCount={2}
      onBack={onBack}>
      {sessions => (
        <>
          <Section title={t('devices.current')}>
            {renderGroup(sessions.filter(session => session.is_current))}
          </Section>
          <Section title={t('devices.others')}>
            {sessions.every(session => session.is_current) ? (
              <Card>
                <AppText color="onSurfaceVariant">
                  {t('devices.noOthers')}
                </AppText>
              </Card>
            ) : (
              renderGroup(sessions.filter(session => !session.is_current))
            )}
          </Section>
          {sessions.some(session => !session.is_current) && (
            <Button
              label={t('devices.revokeOthers')}
              icon="logout"
              variant="dangerOutlined"
              onPress={onRevokeOthers}
            />
          )}
          <Footnote text={t('devices.explanation')} />
        </>
      )}
    </QueryScreen>
  );
}

interface DeviceRowProps extends Pick<DevicesScreenProps, 'onRevoke'> {
  session: DeviceSession;
}

function DeviceRow({session, onRevoke}: DeviceRowProps) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const name = session.device_name ?? t('devices.unnamed');
  return session.is_current ? (
    <ListRow
      icon="cellphone-check"
      title={name}
      subtitle={t('devices.signedInAt', {
        time: formatTimestamp(session.created_at),
      })}
    />
  ) : (
    <ListRow
      icon="cellphone"
      title={name}
      subtitle={t('devices.lastActiveAt', {
        time: formatTimestamp(session.last_used_at),
      })}
      trailing={
        <Button
          label={t('signOut.action')}
          accessibilityLabel={t('devices.revokeLabel', {name})}
          variant="dangerOutlined"
          isSmall
          onPress={() => onRevoke({id: session.id, name})}
        />
      }
    />
  );
}
