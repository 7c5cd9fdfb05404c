import isEqual from 'fast-deep-equal';
import {z} from 'zod';
import {ApiError, parseBody} from './http';
import type {UserContext} from './route';

const bodySchema = z.record(z.string(), z.unknown());

/** Assigns `changes`, unless a field that they change differs from the request's `expected_<field>`. */
export function applyChanges<Row extends Record<string, unknown>>(
  {state, request, user}: UserContext,
  row: Row,
  changes: Partial<Row>,
): Row {
  const body = parseBody(bodySchema, request);
  const getFieldKey = (field: string) => `${request.path} ${field}`;
  const fields = Object.keys(changes).filter(
    field => !isEqual(changes[field], row[field]),
  );
  for (const field of fields) {
    const expectedValue = body[`expected_${field}`];
    if (expectedValue !== undefined && !isEqual(expectedValue, row[field])) {
      throw new ApiError('stale_state', undefined, {
        field,
        current_value: row[field],
        changed_by_name:
          state.fieldEditors.get(getFieldKey(field))?.display_name ?? null,
      });
    }
  }
  fields.forEach(field => state.fieldEditors.set(getFieldKey(field), user));
  return Object.assign(row, changes);
}
