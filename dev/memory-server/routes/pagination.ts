import {z} from 'zod';
import {parseInput, type ApiRequest} from '../http';

const pageSchema = z.object({
  cursor: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});

/** The cursor is an offset, so unlike the Rust server's it shifts when rows are added. */
export function selectPage<Row>(rows: Row[], request: ApiRequest) {
  const {cursor, limit} = parseInput(pageSchema, request.query);
  const endIndex = cursor + limit;
  return {
    items: rows.slice(cursor, endIndex),
    next_cursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
