import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  buildHistory,
  type HistoryAction,
  type HistoryItem,
} from '../../domain/transactionDetail/history';
import {useFormatters} from '../../i18n/formatters';
import type {StatusEvent} from '../../types/api.generated';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {Section} from '../layout/Section';
import {STATUS_TONES} from '../transactions/StatusBadge';

const ACTION_ICONS: Record<HistoryAction, IconName> = {
  created: 'plus',
  submitted: 'send-outline',
  resubmitted: 'send-outline',
  withdrawn: 'undo-variant',
  edited: 'pencil-outline',
  recorded: 'check',
  approved: 'check',
  rejected: 'close',
  deleted: 'trash-can-outline',
};

export function History({events}: {events: StatusEvent[]}) {
  const {t} = useTranslation();
  return (
    <Section title={t('transactionDetail.history.title')}>
      <Card role="list">
        {buildHistory(events).map((item, index) => (
          <HistoryRow
            key={item.id}
            item={item}
            isLast={index === events.length - 1}
          />
        ))}
      </Card>
    </Section>
  );
}

function HistoryRow({item, isLast}: {item: HistoryItem; isLast: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {tones} = useAppTheme();
  const {formatTimestamp} = useFormatters();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.marker}>
        <IconCircle
          icon={ACTION_ICONS[item.action]}
          tint={tones[STATUS_TONES[item.to_status]]}
          size={30}
        />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.separatedTexts]}>
        <AppText variant="control">
          {t(`transactionDetail.history.${item.action}`, {
            name: item.actor_name,
          })}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatTimestamp(item.at)}
        </AppText>
        {item.note !== null && (
          <View style={styles.note}>
            <AppText selectable>{item.note}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: 12},
  marker: {alignItems: 'center', gap: 4, paddingTop: 4},
  connector: {
    flex: 1,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.outline,
  },
  texts: {flex: 1},
  separatedTexts: {paddingBottom: 12},
  note: {
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: colors.background,
  },
}));
