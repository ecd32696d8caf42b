import {z} from 'zod';

export const PAGE_SIZE = 25;
/** Bounds the rows that an OFFSET skips, and so the duration of a query. */
const MAX_PAGE = 40;

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), hasNextPage: z.boolean()});
}

export interface Page<Item> {
  items: Item[];
  hasNextPage: boolean;
}

/** Reads one extra row, which tells whether a next page exists without a count. */
export function readPage<Item>(
  page: number,
  readRows: (limit: number, offset: number) => Item[],
): Page<Item> {
  const rows = readRows(PAGE_SIZE + 1, (page - 1) * PAGE_SIZE);
  return {
    items: rows.slice(0, PAGE_SIZE),
    hasNextPage: rows.length > PAGE_SIZE && page < MAX_PAGE,
  };
}
