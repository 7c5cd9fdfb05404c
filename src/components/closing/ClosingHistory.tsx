import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {classifyClosingEvent} from '../../domain/closing/closing';
import {useFormatters} from '../../i18n/formatters';
import type {ClosingEvent} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';
import {IconCircle} from '../common/IconCircle';
import {ListGroup} from '../layout/ListGroup';
import {LIST_ROW_ICON_SIZE, ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';

export function ClosingHistory({events}: {events: ClosingEvent[]}) {
  const {t} = useTranslation();
  return (
    <Section title={t('closing.history')}>
      <ListGroup>
        {events.map(event => (
          <ClosingEventRow key={event.id} event={event} />
        ))}
      </ListGroup>
    </Section>
  );
}

function ClosingEventRow({event}: {event: ClosingEvent}) {
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  const {formatDate, formatTimestamp} = useFormatters();
  const change = classifyClosingEvent(event);
  const isClosing = change.kind === 'closed';

  function describeChange() {
    switch (change.kind) {
      case 'closed':
        return t('closing.closedThrough', {
          date: formatDate(change.through, 'dayMonthYear'),
        });
      case 'reopened':
        return t('closing.reopenedFrom', {
          date: formatDate(change.from, 'dayMonthYear'),
        });
      case 'reopened_all':
        return t('closing.reopenedAll');
    }
  }

  return (
    <View accessible testID="closing-event">
      <ListRow
        leading={
          <IconCircle
            icon={isClosing ? 'lock-outline' : 'lock-open-variant-outline'}
            tint={isClosing ? tones.success : tones.warning}
            size={LIST_ROW_ICON_SIZE}
          />
        }
        title={describeChange()}
        subtitle={`${event.actor_name} · ${formatTimestamp(event.at)}`}
      />
    </View>
  );
}
