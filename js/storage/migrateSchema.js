import {recordStatements} from './migrations/001Records';
import {diagnosisCodeStatements} from './migrations/002DiagnosisCodes';

// PRAGMA user_version holds the number of migrations that have run. A released migration never changes.
const MIGRATIONS = [recordStatements, diagnosisCodeStatements];

export async function migrateSchema(connection) {
  const [{user_version: appliedCount}] = await connection.execute('PRAGMA user_version');
  if (appliedCount >= MIGRATIONS.length) {
    return;
  }
  await connection.transaction(async (execute) => {
    for (const statement of MIGRATIONS.slice(appliedCount).flat()) {
      await execute(statement);
    }
    await execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
