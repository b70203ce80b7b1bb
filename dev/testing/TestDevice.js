import axios from 'axios';
import {createRuntime} from '../../js/createRuntime';
import {RECORD_TABLES} from '../../js/storage/recordTables';
import {createNodeDataServices} from '../fakes/data/createNodeDataServices';

/** The app without its UI: the real runtime and sync engine on SQLite, talking to a server over HTTP. */
export class TestDevice {
  /** Replace it to inject faults. `send` performs the request. */
  interceptRequest = (config, send) => send();

  constructor(apiBaseUrl, serviceOverrides) {
    this.services = {...createNodeDataServices({apiBaseUrl}), ...serviceOverrides};
  }

  /** Returns a device that is signed in and has finished its first sync. */
  static async start(apiBaseUrl, login, serviceOverrides) {
    const device = new TestDevice(apiBaseUrl, serviceOverrides);
    await device.launch();
    await device.signIn(login);
    await device.sync();
    return device;
  }

  async launch() {
    this.runtime = await createRuntime(this.services);
    this.runtime.api.defaults.proxy = false;
    this.runtime.api.defaults.adapter = (config) =>
      this.interceptRequest(config, () => axios.getAdapter('http')(config));
    this.stopSync = this.runtime.start();
  }

  async stop() {
    await this.stopSync();
    await this.runtime.flushState();
  }

  async restart() {
    await this.stop();
    await this.launch();
  }

  async signIn({email, password}) {
    const {data: session} = await this.runtime.api.post('/auth/login', {email, password});
    await this.runtime.session.startSession(session);
  }

  setOnline(isOnline) {
    this.services.connectivity.setOnline(isOnline);
  }

  /** Goes online and runs a full sync cycle. */
  sync() {
    this.setOnline(true);
    return this.runtime.syncEngine.syncNow();
  }

  getState() {
    return this.runtime.store.getState();
  }

  write(buildBatch) {
    return this.runtime.write(buildBatch);
  }

  query(sql, params) {
    return this.runtime.database.query(sql, params);
  }

  getRecord(type, id) {
    return this.runtime.database.getRecord(type, id);
  }

  getRecords(type) {
    return this.query(`SELECT data, is_pending FROM ${RECORD_TABLES[type].table}`);
  }

  getOutbox() {
    return this.query('SELECT mutation_data AS data, is_applied FROM outbox ORDER BY sequence');
  }

  getRejectedChanges() {
    return this.query('SELECT * FROM rejected_changes ORDER BY rowid');
  }
}
