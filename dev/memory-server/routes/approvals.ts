import {z} from 'zod';
import type {
  ApprovalPage,
  BulkReviewResult,
  ReviewDecision,
  Transaction,
} from '../../../src/types/api.generated';
import {ApiError, findById, parseBody} from '../http';
import {defineAdminWrite} from '../idempotency';
import {defineAdminRoute, type UserContext} from '../route';
import {
  buildDetail,
  findPossibleDuplicate,
  isActionPermitted,
  recordChange,
} from '../transactions';
import {selectPage} from './pagination';
import {noteSchema} from './schemas';

const reviewSchema = z.object({
  note: noteSchema,
  expected_version: z.int().optional(),
});
const bulkReviewSchema = z.object({
  decision: z.enum(['approve', 'reject']),
  note: noteSchema,
  items: z.array(z.object({id: z.guid(), expected_version: z.int()})).max(200),
});

interface Review extends z.infer<typeof reviewSchema> {
  id: string | undefined;
  decision: ReviewDecision;
}

function applyReview(context: UserContext, review: Review): Transaction {
  const transaction = findById(context.state.transactions, review.id);
  const {note = null, expected_version = transaction.version} = review;
  if (transaction.created_by === context.user.id) {
    throw new ApiError('own_transaction');
  }
  const isApproval = review.decision === 'approve';
  const action = isApproval ? 'canApprove' : 'canReject';
  if (!isActionPermitted(context, transaction, action)) {
    throw new ApiError('status_conflict');
  }
  if (expected_version !== transaction.version) {
    throw new ApiError('version_conflict');
  }
  const status = isApproval ? 'approved' : 'rejected';
  recordChange(context, transaction, status, note);
  return transaction;
}

function reviewTransaction(context: UserContext, decision: ReviewDecision) {
  const body = parseBody(reviewSchema, context.request);
  const review = {...body, id: context.params.id, decision};
  return buildDetail(context, applyReview(context, review));
}

function reviewInBulk(context: UserContext): BulkReviewResult {
  const {items, ...review} = parseBody(bulkReviewSchema, context.request);
  const result: BulkReviewResult = {reviewed_ids: [], skipped: []};
  for (const item of items) {
    try {
      result.reviewed_ids.push(applyReview(context, {...review, ...item}).id);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      result.skipped.push({id: item.id, code: error.code});
    }
  }
  return result;
}

export function listApprovalQueue({state, user}: UserContext): Transaction[] {
  return state.transactions
    .filter(row => row.status === 'pending' && row.created_by !== user.id)
    .sort((a, b) => (a.submitted_at ?? '').localeCompare(b.submitted_at ?? ''));
}

function listApprovals(context: UserContext): ApprovalPage {
  const queue = listApprovalQueue(context);
  const listByCreator = (id: string) =>
    queue.filter(({created_by}) => created_by === id);
  const creatorId = context.request.query.created_by;
  const {items, next_cursor} = selectPage(
    creatorId ? listByCreator(creatorId) : queue,
    context.request,
  );
  return {
    items: items.map(transaction => ({
      ...transaction,
      attachments: buildDetail(context, transaction).attachments,
      possible_duplicate: findPossibleDuplicate(context, transaction),
    })),
    next_cursor,
    total_count: queue.length,
    creators: context.state.users
      .map(({id, display_name}) => ({
        id,
        display_name,
        pending_count: listByCreator(id).length,
      }))
      .filter(({pending_count}) => pending_count > 0)
      .sort((a, b) => a.display_name.localeCompare(b.display_name)),
  };
}

export const approvalRoutes = [
  defineAdminRoute('GET /approvals', listApprovals),
  defineAdminWrite('POST /approvals/review', reviewInBulk),
  defineAdminWrite('POST /transactions/{id}/approve', context =>
    reviewTransaction(context, 'approve'),
  ),
  defineAdminWrite('POST /transactions/{id}/reject', context =>
    reviewTransaction(context, 'reject'),
  ),
];
