/**
 * Returns a function that runs task, never twice at once. Calls made during a run share one further run,
 * so each call resolves after a run that began after it. task must not reject.
 */
export function coalesceCalls(task) {
  let latestRun = Promise.resolve();
  let isQueued = false;

  return () => {
    if (!isQueued) {
      isQueued = true;
      latestRun = latestRun.then(() => {
        isQueued = false;
        return task();
      });
    }
    return latestRun;
  };
}
