/**
 * The records of one kind that a batch works on. Handlers change them in memory, and `save` writes
 * all of them with one INSERT and one UPDATE.
 */
export class RecordSet {
  #batch;
  #store;
  #recordsById = new Map();
  #createdRecords = new Set();
  #dirtyRecords = new Set();
  #hasOwnEvent;
  #changesById = new Map();

  /** With `hasOwnEvent`, devices get the changes through `listChanges` and need not pull. */
  constructor(batch, store, { hasOwnEvent = false } = {}) {
    this.#hasOwnEvent = hasOwnEvent;
    this.#batch = batch;
    this.#store = store;
  }

  /** Loads the ids that are not in memory yet, from any workspace. */
  async load(ids) {
    const missingIds = [...ids].filter((id) => !this.#recordsById.has(id));
    this.#remember(await this.#store.listByIds(this.#batch.transaction, missingIds));
  }

  async loadWorkspace() {
    const { transaction, workspaceId } = this.#batch;
    this.#remember(await this.#store.listByWorkspace(transaction, workspaceId));
  }

  /** Replaces the records in memory with the stored ones. Call `save` first. */
  async reload() {
    const ids = [...this.#recordsById.keys()];
    this.#remember(await this.#store.listByIds(this.#batch.transaction, ids));
  }

  #remember(records) {
    for (const record of records) this.#recordsById.set(record.id, record);
  }

  /** Returns the record, deleted or not, or undefined. Never one of another workspace. */
  get(id) {
    const record = this.#recordsById.get(id);
    return record?.workspaceId === this.#batch.workspaceId ? record : undefined;
  }

  /** Returns the loaded records of this workspace, deleted or not. */
  list() {
    return [...this.#recordsById.values()].filter((record) => this.get(record.id));
  }

  /** True when a record has this id, in any workspace. */
  isIdTaken(id) {
    return this.#recordsById.has(id);
  }

  create(properties) {
    const { workspaceId, actor, now } = this.#batch;
    const record = {
      createdBy: actor.id,
      updatedBy: actor.id,
      updatedAt: now,
      deletedAt: null,
      ...properties,
      workspaceId,
    };
    this.#registerChange(record, { isNew: true });
    this.#recordsById.set(record.id, record);
    this.#createdRecords.add(record);
    return record;
  }

  /** Applies `changes` as an edit by the actor. */
  update(record, changes) {
    Object.assign(record, { updatedBy: this.#batch.actor.id, updatedAt: this.#batch.now }, changes);
    this.markChanged(record);
  }

  /** The record will be saved, and the next pull sends it. */
  markChanged(record) {
    this.#registerChange(record, { isNew: false });
    this.markDirty(record);
  }

  #registerChange(record, { isNew }) {
    record.changeSequence = this.#batch.takeChangeSequence({ hasOwnEvent: this.#hasOwnEvent });
    if (this.#hasOwnEvent && !this.#changesById.has(record.id)) {
      this.#changesById.set(record.id, { record, isNew });
    }
  }

  /** Returns `{record, isNew}` for each record that the batch created or changed. */
  listChanges() {
    return [...this.#changesById.values()];
  }

  /** The record will be saved. For a change to internal columns, which devices do not see. */
  markDirty(record) {
    if (!this.#createdRecords.has(record)) this.#dirtyRecords.add(record);
  }

  async save() {
    await this.#store.insert(this.#batch.transaction, [...this.#createdRecords]);
    await this.#store.update(this.#batch.transaction, [...this.#dirtyRecords]);
    this.#createdRecords.clear();
    this.#dirtyRecords.clear();
  }
}
