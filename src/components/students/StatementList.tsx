import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {Statement, StatementLine} from '../../types/api.generated';
import {TextLink} from '../common/TextLink';
import {ListGroup} from '../layout/ListGroup';
import {EmptyCard} from './EmptyCard';
import {useDividerInset} from './rowStyles';
import {StatementRow} from './StatementRow';

const PAGE_SIZE = 24;

interface StatementListProps {
  statement: Statement;
  rowContext: RowContext;
  /** Not called for a fee, which has no record of its own. */
  onOpenLine: (line: StatementLine) => void;
}

export function StatementList({
  statement,
  rowContext,
  onOpenLine,
}: StatementListProps) {
  const {t} = useTranslation();
  const dividerInset = useDividerInset();
  const [lineCount, setLineCount] = useState(PAGE_SIZE);
  const {lines} = statement;
  if (lines.length === 0) {
    return <EmptyCard text={t('statement.empty')} />;
  }
  return (
    <ListGroup dividerInset={dividerInset}>
      {lines.slice(0, lineCount).map(line => (
        <StatementRow
          key={`${line.kind}/${line.record_id}/${line.date}`}
          line={line}
          currencyUnit={statement}
          paymentMethodName={
            rowContext.paymentMethodsById.get(line.payment_method_id ?? '')
              ?.name
          }
          onPress={line.kind === 'fee' ? undefined : () => onOpenLine(line)}
        />
      ))}
      {lines.length > lineCount && (
        <TextLink
          label={t('statement.showEarlier')}
          onPress={() => setLineCount(lineCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
