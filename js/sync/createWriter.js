import {v4 as createUuid} from 'uuid';
import {MutationBatch} from './MutationBatch';
import {enqueueEntries} from './outbox';

export function createWriter({services: {clock, random}, database, getAuthor, onWritten}) {
  const createId = () => createUuid({random: random.getBytes(16)});

  /**
   * Commits the mutations that buildBatch adds, with their local changes, in one transaction.
   * @template Result
   * @param {(batch: MutationBatch) => Result} buildBatch Synchronous.
   * @returns {Promise<Result>}
   */
  async function write(buildBatch) {
    const batch = new MutationBatch({author: getAuthor(), now: clock.now().toISOString(), createId});
    const result = buildBatch(batch);
    await database.transaction((transaction) => enqueueEntries(transaction, batch.entries));
    onWritten();
    return result;
  }

  return {write, createId};
}
