import type { PointsPage } from '@wayword/contract/points';

import {
  getPointBalance,
  listPointEntryRows,
  mapPointEntry,
} from '../../postgres/points/point-history';
import type { Context } from '../context';
import { buildPage, decodeKeyset } from '../cursor';

/** An entry names its cause only while the user may see that post or follower. */
export async function listPoints(
  { database }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<PointsPage> {
  const [rows, balance] = await Promise.all([
    listPointEntryRows(database, userId, decodeKeyset(cursor)),
    getPointBalance(database, userId),
  ]);
  return { ...buildPage(rows, mapPointEntry), balance };
}
