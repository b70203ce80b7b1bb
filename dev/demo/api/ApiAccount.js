const {randomUUID} = require('crypto');
const axios = require('axios');
const {DEMO_PASSWORD} = require('../demoLogins');

function createHttpClient(apiUrl, headers) {
  const http = axios.create({baseURL: apiUrl, headers, proxy: false});
  http.interceptors.response.use(undefined, (error) => {
    if (error.response) {
      const {method, url} = error.config;
      error.message = `${method.toUpperCase()} ${url} returned ${error.response.status}: ${JSON.stringify(error.response.data)}`;
    }
    throw error;
  });
  return http;
}

/** A signed-in user who calls the server's HTTP API directly, for demo data and test fixtures. */
class ApiAccount {
  #cursor;
  #records = new Map();

  constructor(apiUrl, session, password) {
    this.apiUrl = apiUrl;
    this.email = session.account.user.email;
    this.displayName = session.account.user.displayName;
    this.password = password;
    this.http = createHttpClient(apiUrl, {Authorization: `Bearer ${session.accessToken}`});
  }

  static async register(apiUrl, {displayName = 'Sam Porter', email, password = DEMO_PASSWORD} = {}) {
    const {data: session} = await createHttpClient(apiUrl).post('/auth/register', {
      email: email ?? `${displayName.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 8)}@example.com`,
      password,
      displayName,
    });
    return new ApiAccount(apiUrl, session, password);
  }

  static async signIn(apiUrl, {email, password = DEMO_PASSWORD}) {
    const {data: session} = await createHttpClient(apiUrl).post('/auth/login', {
      email,
      password,
    });
    return new ApiAccount(apiUrl, session, password);
  }

  /** Pushes one mutation and returns its id. Throws when the server rejects it. */
  async pushMutation(fields) {
    const mutation = {id: randomUUID(), createdAt: new Date().toISOString(), payload: {}, ...fields};
    await this.http.post('/sync', {mutations: [mutation]});
    return mutation.id;
  }

  /** Pushes a status command whose precondition is the order's current state. */
  async pushOrderCommand(type, orderId, payload = {}, mutationFields = {}) {
    const {status, submissionId} = await this.fetchRecord('order', orderId);
    return this.pushMutation({
      type,
      recordId: orderId,
      payload,
      expectedStatus: status,
      submissionId,
      ...mutationFields,
    });
  }

  /** Pushes a save mutation for a new record of recordType and returns the server's copy. */
  async createRecord(recordType, payload, mutationFields = {}) {
    const recordId = randomUUID();
    const type = `save${recordType[0].toUpperCase()}${recordType.slice(1)}`;
    await this.pushMutation({type, recordId, payload, ...mutationFields});
    return this.fetchRecord(recordType, recordId);
  }

  /** Returns the current records of one type in the clinic's feed. */
  async fetchRecords(recordType) {
    let page;
    do {
      page = (await this.http.get('/sync', {params: {since: this.#cursor}})).data;
      page.changes.forEach((change) => this.#records.set(`${change.type}/${change.id}`, change));
      this.#cursor = page.cursor;
    } while (page.hasMore);
    return [...this.#records.values()]
      .filter(({type, record}) => type === recordType && record)
      .map(({record}) => record);
  }

  async fetchRecord(recordType, id) {
    const records = await this.fetchRecords(recordType);
    return records.find((record) => record.id === id);
  }
}

module.exports = {ApiAccount};
