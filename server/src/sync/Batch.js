import { attachmentStore } from '../attachments/queries.js';
import { recordAuditEntries } from '../audit/recordAuditEntry.js';
import { messageStore } from '../messages/queries.js';
import { notificationStore } from '../notifications/queries.js';
import { fieldStore, insertHistoryEntries, rowStore, tableStore } from '../tables/queries.js';
import {
  findWorkspace,
  listActiveUserIds,
  lockWorkspace,
  recordActivity,
  updateWorkspace,
} from '../workspaces/queries.js';
import { announceBatch } from './announceBatch.js';
import { RecordSet } from './RecordSet.js';

/** Socket events carry these records, so a change to them needs no pull. */
const chatStores = {
  attachments: attachmentStore,
  messages: messageStore,
  notifications: notificationStore,
};

/** Each entry becomes a RecordSet property of the batch. They are saved in this order. */
const recordStores = { tables: tableStore, fields: fieldStore, rows: rowStore, ...chatStores };

/** What item handlers work on: one locked workspace, and the records that the items refer to. */
export class Batch {
  /** Null when the workspace does not exist. */
  workspace = null;
  /** Entries for value_history that are not saved yet. */
  history = [];
  /** The actor's read marker, when this batch advanced it. */
  readMarker = null;
  #hasChanges = false;
  /** The number of changes that devices have to pull. */
  #pulledChangeCount = 0;
  #auditEntries = [];
  #memberIds = null;
  #lastClamp = null;

  constructor({ context, transaction, workspaceId, actor, lastSave }) {
    this.context = context;
    this.transaction = transaction;
    this.workspaceId = workspaceId;
    this.actor = actor;
    /** `{saveIndex, isCreation}` of the latest save that raised a row's version. */
    this.lastSave = lastSave;
    for (const [name, store] of Object.entries(recordStores)) {
      this[name] = new RecordSet(this, store, { hasOwnEvent: name in chatStores });
    }
  }

  get role() {
    return this.workspace && (this.actor.role ?? this.workspace.role);
  }

  async loadWorkspace() {
    const { transaction, workspaceId, actor } = this;
    if (await lockWorkspace(transaction, workspaceId)) {
      this.workspace = await findWorkspace(transaction, { workspaceId, userId: actor.id });
    }
    // Read after the lock, so that a batch that waited is not stamped before the one it waited for.
    this.now = new Date().toISOString();
  }

  /** Loads every table of the workspace, and the records that the entries' handlers name. */
  async loadRecords(entries) {
    const names = Object.keys(recordStores);
    const references = Object.fromEntries(names.map((name) => [name, new Set()]));
    for (const { handler, item } of entries) handler.addReferences?.(references, item);
    await this.tables.loadWorkspace();
    for (const name of names) await this[name].load(references[name]);
  }

  /** Returns the user ids of the active members. They cannot change while the lock is held. */
  async listMemberIds() {
    this.#memberIds ??= await listActiveUserIds(this.transaction, this.workspaceId);
    return this.#memberIds;
  }

  takeChangeSequence({ hasOwnEvent = false } = {}) {
    this.#hasChanges = true;
    if (!hasOwnEvent) this.#pulledChangeCount += 1;
    this.workspace.changeSequence += 1;
    return this.workspace.changeSequence;
  }

  updateWorkspace(changes) {
    Object.assign(this.workspace, changes, { updatedBy: this.actor.id, updatedAt: this.now });
    this.takeChangeSequence();
  }

  /** Adds an entry for the audit log, which `finish` saves. */
  auditChange(action, { id, name }, details) {
    this.#auditEntries.push({
      organizationId: this.workspace.organizationId,
      actor: this.actor.user ?? this.actor,
      action,
      target: { id, name },
      workspace: { id: this.workspaceId, name: this.workspace.name },
      details,
    });
  }

  /** Returns `timestamp` in UTC with milliseconds, or the server's time if that is earlier. */
  clampTimestamp(timestamp) {
    // The values of a save share one timestamp, and formatting it for each dominated a bulk push.
    if (this.#lastClamp?.input !== timestamp) {
      const time = Math.min(Date.parse(timestamp), Date.parse(this.now));
      this.#lastClamp = { input: timestamp, output: new Date(time).toISOString() };
    }
    return this.#lastClamp.output;
  }

  async saveRecords() {
    for (const name of Object.keys(recordStores)) await this[name].save();
    await insertHistoryEntries(this.transaction, this.history.splice(0));
  }

  /** Reading and reacting do not count as activity. */
  async #recordActivity() {
    const { transaction, workspaceId, now: at } = this;
    const changeCount = this.#pulledChangeCount;
    const messageCount = this.messages.listChanges().filter(({ isNew }) => isNew).length;
    if (changeCount + messageCount === 0) return;
    await recordActivity(transaction, { workspaceId, changeCount, messageCount, at });
  }

  async finish() {
    await recordAuditEntries(this.transaction, this.#auditEntries);
    if (!this.#hasChanges) return;
    await this.saveRecords();
    await updateWorkspace(this.transaction, this.workspace);
    await this.#recordActivity();
    await announceBatch(this, { requiresPull: this.#pulledChangeCount > 0 });
  }
}
