export async function runTransaction(execute, work) {
  await execute('BEGIN');
  try {
    await work(execute);
  } catch (error) {
    await execute('ROLLBACK');
    throw error;
  }
  await execute('COMMIT');
}
