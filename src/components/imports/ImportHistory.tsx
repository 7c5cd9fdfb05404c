import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import type {ImportRecord} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconCircle} from '../common/IconCircle';
import {Button} from '../common/Button';
import {ListGroup} from '../layout/ListGroup';
import {LIST_ROW_ICON_SIZE, ListRow} from '../layout/ListRow';
import {KIND_ICONS} from './importIcons';

interface ImportHistoryProps {
  records: ImportRecord[];
  onUndo: (record: ImportRecord) => void;
}

export function ImportHistory({records, onUndo}: ImportHistoryProps) {
  const {t} = useTranslation();
  if (records.length === 0) {
    return (
      <Card>
        <AppText color="onSurfaceVariant">{t('imports.historyEmpty')}</AppText>
      </Card>
    );
  }
  return (
    <ListGroup>
      {records.map(record => (
        <RecordRow
          key={record.id}
          record={record}
          onUndo={() => onUndo(record)}
        />
      ))}
    </ListGroup>
  );
}

function RecordRow({
  record,
  onUndo,
}: {
  record: ImportRecord;
  onUndo: () => void;
}) {
  const {t} = useTranslation();
  const {tints} = useAppTheme();
  const {locale, formatTimestamp} = useFormatters();
  const isUndone = record.undone_at !== null;
  const lines = [
    t('imports.committedBy', {
      countText: t(`imports.${record.kind}.count`, {
        count: record.row_count,
        locale,
      }),
      name: record.committed_by_name,
    }),
    formatTimestamp(record.committed_at),
  ];
  if (record.undone_at !== null) {
    lines.push(
      t('imports.undoneBy', {
        name: record.undone_by_name,
        time: formatTimestamp(record.undone_at),
      }),
    );
  }
  if (
    record.kind === 'students' &&
    record.removed_count !== null &&
    record.removed_count < record.row_count
  ) {
    lines.push(
      t('imports.partlyRemoved', {count: record.removed_count, locale}),
    );
  }
  return (
    <ListRow
      leading={
        <IconCircle
          icon={isUndone ? 'undo-variant' : KIND_ICONS[record.kind]}
          tint={isUndone ? tints.gray : tints.green}
          size={LIST_ROW_ICON_SIZE}
        />
      }
      title={record.file_name}
      subtitle={lines.join('\n')}
      trailing={
        !isUndone && (
          <Button
            label={t('imports.undo')}
            accessibilityLabel={t('imports.undoFile', {name: record.file_name})}
            variant="outlined"
            isSmall
            onPress={onUndo}
          />
        )
      }
    />
  );
}
