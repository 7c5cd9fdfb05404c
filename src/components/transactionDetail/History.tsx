import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  buildHistory,
  type HistoryAction,
  type HistoryItem,
} from '../../domain/transactionDetail/history';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {TransactionDetailView} from '../../domain/transactions/transactionView';
import {useFormatters} from '../../i18n/formatters';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {Section} from '../layout/Section';
import {STATUS_TONES} from '../transactions/StatusBadge';
import {FieldChangeList} from './FieldChangeList';

const ACTION_ICONS: Record<HistoryAction, IconName> = {
  created: 'plus',
  submitted: 'send-outline',
  resubmitted: 'send-outline',
  withdrawn: 'undo-variant',
  edited: 'pencil-outline',
  reopened: 'undo-variant',
  recorded: 'check',
  corrected: 'file-replace-outline',
  approved: 'check',
  rejected: 'close',
  deleted: 'trash-can-outline',
};

interface HistoryProps {
  transaction: TransactionDetailView;
  rowContext: RowContext;
  link?: {label: string; onPress: () => void};
}

export function History({transaction, rowContext, link}: HistoryProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const items = buildHistory(transaction.status_events);
  return (
    <Section title={t('transactionDetail.history.title')} link={link}>
      <Card role="list">
        {items.map((item, index) => (
          <HistoryRow
            key={item.id}
            item={item}
            isLast={index === items.length - 1}>
            {item.note !== null && <AppText selectable>{item.note}</AppText>}
            {item.changes.length > 0 && (
              <FieldChangeList
                changes={item.changes}
                currencyUnit={transaction}
                rowContext={rowContext}
                color={colors.onSurface}
              />
            )}
          </HistoryRow>
        ))}
      </Card>
    </Section>
  );
}

interface HistoryRowProps {
  item: HistoryItem;
  isLast: boolean;
  children: ReactNode;
}

function HistoryRow({item, isLast, children}: HistoryRowProps) {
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
          size={36}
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
        {(item.note !== null || item.changes.length > 0) && (
          <View style={styles.note}>{children}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: 12},
  marker: {alignItems: 'center', gap: 4, paddingVertical: 2},
  connector: {
    flex: 1,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.outline,
  },
  texts: {flex: 1},
  separatedTexts: {paddingBottom: 12},
  note: {
    gap: 4,
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: colors.background,
  },
}));
