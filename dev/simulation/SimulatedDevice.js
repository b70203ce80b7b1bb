import {RECORD_TABLES} from '../../js/storage/recordTables';
import {createNetworkError, createStatusError} from '../testing/injectedErrors';
import {TestDevice} from '../testing/TestDevice';
import {KillableDriver} from './KillableDriver';

// Users edit only the most recently changed records, so that devices often collide.
const WORKING_SET_SIZE = 6;
const FAULT_PROBABILITY = 0.08;

const FAULTS = {
  lostRequest: (config) => Promise.reject(createNetworkError(config)),
  lostResponse: (config, send) => Promise.allSettled([send()]).then(() => Promise.reject(createNetworkError(config))),
  serverError: (config) => Promise.reject(createStatusError(config, 503)),
  errorAfterCommit: (config, send) =>
    Promise.allSettled([send()]).then(() => Promise.reject(createStatusError(config, 502))),
  expiredToken: (config) => Promise.reject(createStatusError(config, 401, {code: 'unauthorized'})),
  async duplicatedRequest(config, send) {
    const responses = [send(), send()];
    await Promise.allSettled(responses);
    return responses[1];
  },
};

/** A device with an unreliable network and process. It reports what it writes, sends and receives to the history. */
export class SimulatedDevice extends TestDevice {
  hasFaults = false;
  /** The copy that each open form shows, by record id. It goes stale as colleagues edit. */
  formBasesById = new Map();

  constructor({apiBaseUrl, name, clinic, random, networkRandom, history}) {
    super(apiBaseUrl);
    Object.assign(this, {name, clinic, random, networkRandom, history});
    this.services.database = new KillableDriver(this.services.database);
    const {uploadFile} = this.services.files;
    this.services.files.uploadFile = (request) => this.#applyFault(request, () => uploadFile(request));
  }

  interceptRequest = (config, send) => {
    if (config.url !== '/sync') {
      return send();
    }
    return this.#applyFault(config, async () => {
      const [result] = await Promise.allSettled([send()]);
      this.history.recordResponse(this, result.value ?? result.reason.response);
      return result.value ?? Promise.reject(result.reason);
    });
  };

  #applyFault(config, send) {
    if (!this.hasFaults || !this.networkRandom.hasChance(FAULT_PROBABILITY)) {
      return send();
    }
    const faultName = this.networkRandom.pickItem(Object.keys(FAULTS));
    this.history.countEvent(faultName);
    return FAULTS[faultName](config, send);
  }

  async write(buildBatch) {
    let entries;
    const result = await super.write((batch) => {
      const batchResult = buildBatch(batch);
      entries = batch.entries.map(({recordType, mutation}) => this.history.recordMutation(this, recordType, mutation));
      return batchResult;
    });
    entries.forEach((entry) => (entry.isCommitted = true));
    return result;
  }

  /** Repeats runOperation until the process is killed in a transaction, then launches the app again. */
  async killDuring(runOperation) {
    let isKilled = false;
    const killing = this.services.database.killAfter(this.random.nextInteger(25)).then(() => (isKilled = true));
    while (!isKilled) {
      await Promise.race([runOperation(), killing]);
    }
    // This closes the killed process's connections. It never resolves, because its database no longer answers.
    this.stopSync();
    this.formBasesById.clear();
    await this.launch();
  }

  /** Returns the copy that the user sees of a recently changed record, or undefined if none meets condition. */
  async pickRecord(type, condition = 'TRUE', params = []) {
    const records = await this.query(
      `SELECT data FROM ${RECORD_TABLES[type].table} WHERE ${condition} ORDER BY rowid DESC LIMIT ${WORKING_SET_SIZE}`,
      params,
    );
    return this.getShownCopy(this.random.pickItem(records));
  }

  getShownCopy(record) {
    return this.formBasesById.get(record?.id) ?? record;
  }

  /** Leaves the form of a saved record open, or closes it. */
  chooseFormState(savedCopy) {
    if (this.random.hasChance(0.3)) {
      this.formBasesById.set(savedCopy.id, savedCopy);
    } else {
      this.formBasesById.delete(savedCopy.id);
    }
  }
}
