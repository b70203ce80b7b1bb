import {processInChunks} from '../processInChunks';
import {createDuplicateIndex} from './importPlan';

const WRITE_CHUNK_SIZE = 2500;

export function queryExistingPatients(database) {
  return database.query(
    `SELECT data ->> 'firstName' AS first_name, data ->> 'lastName' AS last_name, dob, data ->> 'mrn' AS mrn
     FROM patients WHERE deleted_at IS NULL`,
  );
}

/**
 * Saves the new rows of a plan, one transaction per chunk, and resolves to the number saved. Duplicates are checked
 * again first, so a repeat after an interruption saves only the remainder.
 */
export async function importPatients({database, write, newRows, onProgress}) {
  const duplicateIndex = await createDuplicateIndex(await queryExistingPatients(database));
  let savedCount = 0;
  await processInChunks(newRows, {chunkSize: WRITE_CHUNK_SIZE, onProgress}, async (rowChunk) => {
    const unsavedRows = rowChunk.filter(({payload, name}) => !duplicateIndex.addUnlessDuplicate(payload, {name}));
    await write((batch) => unsavedRows.forEach(({payload}) => batch.save('patient', {base: null, payload})));
    savedCount += unsavedRows.length;
  });
  return savedCount;
}
