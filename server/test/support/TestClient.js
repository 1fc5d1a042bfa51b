import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createMessageItem } from './items.js';

/** One device's view of the API. */
export class TestClient {
  constructor({ url, token, user }) {
    this.url = url;
    this.token = token;
    this.user = user;
  }

  request(method, path, body) {
    const request = supertest(this.url)[method](path);
    if (this.token) request.auth(this.token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  }

  get = (path) => this.request('get', path);
  post = (path, body) => this.request('post', path, body);
  put = (path, body) => this.request('put', path, body);
  patch = (path, body) => this.request('patch', path, body);
  delete = (path) => this.request('delete', path);

  async listWorkspaces() {
    return (await this.get('/workspaces').expect(200)).body.workspaces;
  }

  /** Returns the results. */
  async push(workspaceId, items, batchId = randomUUID()) {
    const response = await this.post('/sync/push', { workspaceId, batchId, items }).expect(200);
    return response.body.results;
  }

  /** Returns each result's failure code, or 'ok'. */
  async pushForCodes(workspaceId, items) {
    return (await this.push(workspaceId, items)).map((result) => result.code ?? result.status);
  }

  /** Throws unless every item succeeds. */
  async apply(workspaceId, items) {
    const failure = (await this.push(workspaceId, items)).find(({ status }) => status !== 'ok');
    if (failure) throw new Error(`Expected every item to succeed, got ${JSON.stringify(failure)}`);
  }

  requestPull(workspaceId, since) {
    return this.get('/sync/pull').query({ workspaceId, since });
  }

  async pull(workspaceId, since) {
    return (await this.requestPull(workspaceId, since).expect(200)).body;
  }

  async pullAllPages(workspaceId, since) {
    const pages = [await this.pull(workspaceId, since)];
    while (pages.at(-1).hasMore) pages.push(await this.pull(workspaceId, pages.at(-1).cursor));
    return pages;
  }

  async pullRow(workspaceId, rowId) {
    return (await this.pull(workspaceId)).rows.find((row) => row.id === rowId);
  }

  /** Returns the request. */
  upload(
    workspaceId,
    { id = randomUUID(), name = 'notes.txt', content = Buffer.from('Notes') } = {},
  ) {
    return this.post('/attachments')
      .field({ id, workspaceId, name })
      .attach('file', content, 'file');
  }

  /** Returns the uploaded attachment. */
  async uploadFile(workspaceId, file) {
    return (await this.upload(workspaceId, file).expect(200)).body;
  }

  /** Returns the request. Its response's `body` is a Buffer. */
  download(attachmentId, suffix = '') {
    return this.get(`/attachments/${attachmentId}${suffix}`).responseType('blob');
  }

  /** Pushes a new message and returns its id. */
  async postMessage(workspaceId, data) {
    const item = createMessageItem(data);
    await this.apply(workspaceId, [item]);
    return item.id;
  }

  async pullMessage(workspaceId, messageId) {
    return (await this.pull(workspaceId)).messages.find((message) => message.id === messageId);
  }

  async listNotifications(kind) {
    const { notifications } = (await this.get('/notifications').expect(200)).body;
    return notifications.filter((notification) => notification.kind === kind);
  }

  /** Resolves to `{socket, events}`, where `events` collects `[name, payload]`. */
  connectSocket() {
    const socket = io(this.url, {
      auth: { token: this.token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    onTestFinished(() => socket.close());
    const events = [];
    socket.onAny((...event) => events.push(event));
    return new Promise((resolve, reject) => {
      socket.on('connect', () => resolve({ socket, events }));
      socket.on('connect_error', reject);
    });
  }
}
