import {UNSENT_FILE_COUNT} from './localFiles';

/** SQL for the number of changes and files that the server does not have yet. */
export const UNSENT_COUNT = `((SELECT count(*) FROM outbox WHERE is_applied = 0) + ${UNSENT_FILE_COUNT})`;

export async function readUnsentCount(database) {
  const [{unsentCount}] = await database.query(`SELECT ${UNSENT_COUNT} AS unsent_count`);
  return unsentCount;
}
