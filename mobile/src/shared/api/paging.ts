import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Row> {
  next: string | null;
  results: Row[];
}

/** The `cursor` query parameter. The first page has none. */
type Cursor = string | undefined;

function getNextCursor({ next }: Pick<Page<unknown>, 'next'>): Cursor {
  return next ? (new URL(next).searchParams.get('cursor') ?? undefined) : undefined;
}

/** The options of an infinite query whose `pageParam` is a `Cursor`. */
export const cursorPaging = {
  initialPageParam: undefined as Cursor,
  getNextPageParam: getNextCursor,
};

export function flattenPages<Row>(data: InfiniteData<Page<Row>, unknown>): Row[] {
  return data.pages.flatMap((page) => page.results);
}

export async function fetchAllPages<Row>(
  fetchPage: (cursor: Cursor) => Promise<Page<Row>>,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: Cursor;
  do {
    const page = await fetchPage(cursor);
    rows.push(...page.results);
    cursor = getNextCursor(page);
  } while (cursor);
  return rows;
}
