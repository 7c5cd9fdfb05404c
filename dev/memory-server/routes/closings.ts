import {z} from 'zod';
import {EARLIEST_DATE, shiftDate} from '../../../src/domain/dates';
import type {ClosingPreview} from '../../../src/types/api.generated';
import {parseInput} from '../http';
import {defineAdminRoute, type UserContext} from '../route';
import {dateSchema} from './schemas';
import {filterBy, filterByRange, summarizeCurrency} from './totals';

const previewSchema = z.object({through: dateSchema});

function previewClosing({state, request}: UserContext): ClosingPreview {
  const {through} = parseInput(previewSchema, request.query);
  const closedThroughDate = state.settings.closed_through_date;
  const from = closedThroughDate && shiftDate(closedThroughDate, 1);
  const rows = filterByRange(state.transactions, {
    from: from ?? EARLIEST_DATE,
    to: through,
  });
  const approvedRows = filterBy(rows, 'status', 'approved');
  const currencies = new Set(approvedRows.map(row => row.currency));
  return {
    from,
    through,
    totals: [...currencies].map(code => summarizeCurrency(approvedRows, code)),
    approved_count: approvedRows.length,
    pending_count: filterBy(rows, 'status', 'pending').length,
    rejected_count: filterBy(rows, 'status', 'rejected').length,
    draft_count: filterBy(rows, 'status', 'draft').length,
  };
}

export const closingRoutes = [
  defineAdminRoute('GET /period-closings', ({state}) => state.closingEvents),
  defineAdminRoute('GET /period-closings/preview', previewClosing),
];
