import type {AxiosAdapter} from 'axios';
import type {
  ImportPreview,
  ImportQuestion,
} from '../../src/types/api.generated';
import type {TestPlatform} from './createTestPlatform';

export function buildQuestion(fields: Partial<ImportQuestion>): ImportQuestion {
  return {
    code: 'date_order',
    field: null,
    direction_code: null,
    example: null,
    row_count: null,
    options: [],
    answer: null,
    ...fields,
  };
}

/** By default, two entries and no questions. */
export function buildPreview(
  fields: Partial<ImportPreview> = {},
): ImportPreview {
  return {
    id: 'upload-1',
    kind: 'transactions',
    file: {
      name: 'Books.csv',
      sheet_names: [],
      sheet_index: 0,
      header_row_number: 1,
      row_count: 2,
      columns: [],
    },
    fields: [],
    questions: [],
    answered_questions: [],
    row_count: 2,
    duplicate_count: 0,
    skipped_count: 0,
    income_minor: 6000,
    expense_minor: 0,
    currency: 'USD',
    currency_exponent: 2,
    skipped_groups: [],
    skipped_rows: [],
    duplicate_rows: [],
    entries: {
      direction: null,
      first_date: '2026-11-03',
      last_date: '2026-11-04',
      months: [],
      categories: [],
      payment_methods: [],
    },
    roster: null,
    fingerprint: 'first',
    ...fields,
  };
}

/**
 * Returns a mock that answers each write to `/imports`, by default with `buildPreview()`. It applies
 * from the next start of the app.
 */
export function mockImportWrites(platform: Pick<TestPlatform, 'httpAdapter'>) {
  const {httpAdapter} = platform;
  const handleWrite = jest.fn<
    Promise<{status: number; data: unknown}>,
    Parameters<AxiosAdapter>
  >(() => Promise.resolve({status: 200, data: buildPreview()}));
  platform.httpAdapter = async config =>
    config.url?.startsWith('/imports') && config.method !== 'get'
      ? {...(await handleWrite(config)), statusText: '', headers: {}, config}
      : httpAdapter(config);
  return handleWrite;
}
