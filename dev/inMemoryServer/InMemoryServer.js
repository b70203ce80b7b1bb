import {randomUUID} from 'crypto';
import {once} from 'events';
import {createServer} from 'http';
import {buffer} from 'stream/consumers';
import {AccountStore} from './AccountStore';
import {ApiError} from './ApiError';
import {RecordStore} from './RecordStore';

const FEED_EVENT = 'event: feed\ndata: {}\n\n';
const UUID_PATTERN = /[0-9a-f-]{36}/;

/** The stand-in for the Go server in Jest. __tests__/contract.server.test.js holds both to the same contract. */
export class InMemoryServer {
  accounts = new AccountStore();
  records = new RecordStore();
  #filesById = new Map();
  #eventStreams = new Set();
  #httpServer = createServer((request, response) => this.#handleRequest(request, response));

  // A handler returns [status, body], or nothing if it keeps the response open.
  #routes = {
    'POST /auth/register': ({json}) => [201, this.accounts.register(json)],
    'POST /auth/login': ({json}) => [200, this.accounts.logIn(json)],
    'POST /auth/refresh': ({json}) => [200, this.accounts.refresh(json)],
    'POST /auth/logout': ({json}) => {
      this.accounts.accountsByRefreshToken.delete(json.refreshToken);
      return [204];
    },
    'GET /me': ({headers}) => [200, this.accounts.authenticate(headers.authorization)],
    'POST /clinics': (request) => [201, this.#createClinic(request)],
    'GET /sync': (request) => [
      200,
      this.records.readPage(this.#getClinicId(request), request.query.get('since') ?? ''),
    ],
    'POST /sync': (request) => this.records.applyMutations(this.#getClinicId(request), request.json.mutations),
    'GET /events': (request, response) => this.#openEventStream(request, response),
    'GET /patients/{id}': (request) => [200, this.#getRecord(request, 'patient', request.id)],
    'GET /orders/{id}': (request) => [200, this.#getRecord(request, 'order', request.id)],
    'POST /scans': (request) => this.#receiveScan(request),
    'GET /scans/{id}/file': (request) => [200, this.#getScanFile(request)],
  };

  static async start() {
    const server = new InMemoryServer();
    await once(server.#httpServer.listen(0, '127.0.0.1'), 'listening');
    server.url = `http://127.0.0.1:${server.#httpServer.address().port}`;
    return server;
  }

  async stop() {
    this.#httpServer.close();
    this.#httpServer.closeAllConnections();
    await once(this.#httpServer, 'close');
  }

  async #handleRequest(request, response) {
    const {method, headers} = request;
    const {pathname, searchParams: query} = new URL(request.url, this.url);
    const handleRoute = this.#routes[`${method} ${pathname.replace(UUID_PATTERN, '{id}')}`];
    let result;
    try {
      const body = await buffer(request);
      const json = headers['content-type']?.startsWith('application/json') ? JSON.parse(body) : null;
      if (!handleRoute) {
        throw new ApiError('not_found');
      }
      result = await handleRoute({headers, query, body, json, id: UUID_PATTERN.exec(pathname)?.[0]}, response);
    } catch (error) {
      result = [error.status ?? 500, {code: error.code ?? 'internal', message: error.message}];
    }
    if (result) {
      const [status, body] = result;
      response.writeHead(status).end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
    }
    if (method === 'POST') {
      this.#eventStreams.forEach((stream) => stream.write(FEED_EVENT));
    }
  }

  #getClinicId({headers}) {
    const {membership} = this.accounts.authenticate(headers.authorization);
    if (membership?.state !== 'active') {
      throw new ApiError(membership ? 'membership_removed' : 'membership_required');
    }
    return membership.clinic.id;
  }

  #getRecord(request, type, id) {
    return this.records.getRecord(this.#getClinicId(request), type, id);
  }

  #createClinic({headers, json: {name, kind, timeZone}}) {
    const account = this.accounts.authenticate(headers.authorization);
    const clinic = {id: randomUUID(), name, kind};
    const member = {id: randomUUID(), state: 'active', role: 'admin'};
    account.membership = {...member, pushOptIn: true, clinic};
    this.records.writeRecord(clinic.id, 'clinic', clinic.id, {...clinic, timeZone, address: '', phone: ''});
    this.records.writeRecord(clinic.id, 'member', member.id, {...member, displayName: account.user.displayName});
    return account;
  }

  #openEventStream(request, response) {
    this.#getClinicId(request);
    response.writeHead(200, {'Content-Type': 'text/event-stream'}).write(FEED_EVENT);
    this.#eventStreams.add(response);
    response.on('close', () => this.#eventStreams.delete(response));
  }

  async #receiveScan(request) {
    const form = await new Response(request.body, {
      headers: {'Content-Type': request.headers['content-type']},
    }).formData();
    const scan = this.#getRecord(request, 'scan', form.get('id'));
    this.#filesById.set(scan.id, Buffer.from(await form.get('file').arrayBuffer()));
    this.records.writeRecord(this.#getClinicId(request), 'scan', scan.id, {...scan, uploadState: 'done'});
    return [204];
  }

  #getScanFile(request) {
    const file = this.#filesById.get(this.#getRecord(request, 'scan', request.id).id);
    if (!file) {
      throw new ApiError('not_found');
    }
    return file;
  }
}
