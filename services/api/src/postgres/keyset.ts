import { countLimits } from '@wayword/contract/limits';

/** The `LIMIT` of a page query. The additional row shows that another page follows. */
export const PAGE_QUERY_LIMIT = countLimits.pageItems + 1;

/** An exclusive upper bound for `(created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC`. */
export interface Keyset {
  createdAt: string;
  id: string;
}
