import type { ApiClient, ApiInput, OperationId } from './api-client';

export function getIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}

/** Reads a list to its end. `afterFirstPage` runs between the first and the second request. */
export async function readAllPages(
  viewer: ApiClient,
  operationId: OperationId,
  input: ApiInput,
  afterFirstPage?: () => Promise<unknown>,
) {
  const pages = [];
  let cursor;
  do {
    const page: any = await viewer.call(operationId, {
      ...input,
      query: { ...input.query, cursor },
    });
    if (pages.length === 0) await afterFirstPage?.();
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return {
    pages,
    pageSizes: pages.map((page) => page.items.length),
    ids: pages.flatMap((page) => getIds(page.items)),
  };
}
