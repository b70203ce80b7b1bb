const waitForever = () => new Promise(() => {});

class KillError extends Error {}

/**
 * Wraps a database driver so that the app's process can be killed inside a transaction, or just after its commit.
 * A killed connection never answers again, so no further code of that process runs.
 */
export class KillableDriver {
  #driver;
  #remainingStepCount = Infinity;
  #onKilled;

  constructor(driver) {
    this.#driver = driver;
  }

  /** Resolves once the process has been killed, stepCount statements or commits from now. */
  killAfter(stepCount) {
    this.#remainingStepCount = stepCount;
    return new Promise((resolve) => {
      this.#onKilled = resolve;
    });
  }

  deleteFile() {
    return this.#driver.deleteFile();
  }

  async open(encryptionKey) {
    const connection = await this.#driver.open(encryptionKey);
    this.#remainingStepCount = Infinity;
    const transaction = async (work) => {
      try {
        await connection.transaction((execute) =>
          work((sql, params) => {
            this.#countStep();
            return execute(sql, params);
          }),
        );
        this.#countStep();
      } catch (error) {
        if (!(error instanceof KillError)) {
          throw error;
        }
        this.#onKilled();
        await waitForever();
      }
    };
    return {...connection, transaction};
  }

  #countStep() {
    this.#remainingStepCount -= 1;
    if (this.#remainingStepCount < 0) {
      throw new KillError();
    }
  }
}
