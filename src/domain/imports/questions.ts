import type {
  ImportAnswers,
  ImportPreview,
  ImportQuestion,
  QuestionCode,
} from '../../types/api.generated';

/** An answer can open only questions of a higher rank, so they appear below it. */
const QUESTION_RANKS: Record<QuestionCode, number> = {
  missing_column: 0,
  date_order: 1,
  missing_dates: 2,
  decimal_separator: 3,
  direction: 4,
  direction_code: 5,
  negative_expenses: 6,
  too_many_names: 7,
  similar_entries: 8,
  default_payment_method_id: 9,
  name_only_rows: 10,
  negative_balances: 11,
  repeated_names: 12,
  fee_start: 13,
};

export function getQuestionKey(question: ImportQuestion): string {
  return [question.code, question.field, question.direction_code].join('/');
}

/** Lists open and answered questions in an order that an answer does not change. */
export function listQuestions(
  preview: Pick<ImportPreview, 'questions' | 'answered_questions'>,
): ImportQuestion[] {
  return [...preview.questions, ...preview.answered_questions].sort(
    (first, second) =>
      QUESTION_RANKS[first.code] - QUESTION_RANKS[second.code] ||
      getQuestionKey(first).localeCompare(getQuestionKey(second)),
  );
}

/** `value` is one of `question.options`, or a payment method's id. */
export function buildAnswer(
  {code, direction_code: directionCode}: ImportQuestion,
  value: string,
): ImportAnswers {
  return directionCode === null
    ? {[code]: value}
    : ({direction_codes: {[directionCode]: value}} as ImportAnswers);
}
