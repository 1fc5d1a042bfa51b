import { areValuesEqual, recordTypes } from '@fieldstone/domain';

import { groupBy } from '../database/collections.js';
import { addFailedEntries } from '../database/failedEntries.js';
import { listEntries } from '../database/outbox.js';
import { queues } from '../database/queues.js';
import { projectRecord } from '../database/projectRecord.js';
import {
  deleteReplacedRecords,
  getServerRecords,
  listReplacedRecords,
} from '../database/serverRecords.js';
import { createFailureGroups } from './failureGroups.js';
import { listLostMessageItems } from './messages/lostMessages.js';

// Each type comes after the types that it depends on.
const recoverableTypes = ['workspace', 'table', 'field', 'attachment', 'row', 'message'];

const lostInRestore = {
  code: 'lost_in_restore',
  reason: 'The server was restored from a backup made before this change',
};

/**
 * Ends a repeated download. The user's own changes that the device had and the server no longer has
 * go to the failed list, and records that the download did not contain are deleted.
 *
 * @param {object[]} options.coveredMessageEntries The acknowledged entries of the message queue
 *   that the download must contain.
 * @returns {Promise<{ recordType: string, recordId: string }[]>} The records to project again.
 */
export async function finishRepeatedDownload(transaction, workspaceId, options) {
  const { isEpochChanged, coveredMessageEntries } = options;
  const replacedRecords = await listReplacedRecords(transaction, workspaceId);
  // A cursor that expires under the same epoch and access was ahead of a restored database.
  if (isEpochChanged || !replacedRecords.some(isAccessChange)) {
    await addLostChanges(transaction, workspaceId, { replacedRecords, coveredMessageEntries });
  }
  await deleteReplacedRecords(transaction, workspaceId);
  return replacedRecords.map(({ type, previous }) => ({ recordType: type, recordId: previous.id }));
}

function isAccessChange({ type, previous, current }) {
  if (type !== 'workspace') return false;
  return previous.role !== current.role || previous.membershipId !== current.membershipId;
}

async function addLostChanges(
  transaction,
  workspaceId,
  { replacedRecords, coveredMessageEntries },
) {
  const entries = await listEntries(transaction, workspaceId, { isAcknowledged: true });
  const acknowledgedEntries = [
    ...entries.filter((entry) => entry.queue === queues.tables),
    ...coveredMessageEntries,
  ];

  const failureGroups = createFailureGroups(workspaceId);
  for (const type of recoverableTypes) {
    const comparisons = await listComparisons(transaction, type, {
      replacedRecords: replacedRecords.filter((record) => record.type === type),
      entries: acknowledgedEntries.filter((entry) => entry.recordType === type),
    });
    const { userId } = transaction;
    const lostItems =
      type === 'message'
        ? listLostMessageItems(comparisons, userId)
        : comparisons.flatMap((comparison) => listLostItems(type, comparison, userId));
    lostItems.forEach((item) => failureGroups.addFailedItem(item, lostInRestore));
  }

  await addFailedEntries(transaction, workspaceId, failureGroups.groups);
}

/** Pairs each record as the server had confirmed it (`expected`) with what it has now (`current`). */
async function listComparisons(reader, type, { replacedRecords, entries }) {
  const entriesById = groupBy(entries, (entry) => entry.recordId);
  const storedRecords = await getServerRecords(reader, type, [...entriesById.keys()]);
  const statesById = new Map(replacedRecords.map((record) => [record.previous.id, record]));
  for (const id of entriesById.keys()) {
    const storedRecord = storedRecords.get(id) ?? null;
    if (!statesById.has(id)) statesById.set(id, { previous: storedRecord, current: storedRecord });
  }

  return [...statesById]
    .map(([id, { previous, current }]) => {
      const expected = projectRecord(previous, entriesById.get(id) ?? [], reader.userId);
      // With no later change on the server, an acknowledged entry must be visible in `current`.
      const hasLostChange = entriesById.has(id)
        ? current?.updatedAt <= previous?.updatedAt
        : previous.updatedBy === reader.userId && current?.updatedAt < previous.updatedAt;
      return { expected, current, hasLostChange };
    })
    .filter(({ expected }) => expected !== null);
}

function listLostItems(type, { expected, current, hasLostChange }, userId) {
  if (!current && expected.deletedAt) return [];
  const { id } = expected;
  const { guards, updatable = [] } = recordTypes[type];
  const items = [];

  if (!current && expected.createdBy === userId) {
    items.push({ type: `${type}.create`, id, data: pickProperties(expected, Object.keys(guards)) });
  }
  if (current && hasLostChange) {
    if (current.deletedAt && !expected.deletedAt) items.push({ type: `${type}.restore`, id });
    const changedNames = updatable.filter((name) => !areValuesEqual(expected[name], current[name]));
    if (changedNames.length > 0) {
      items.push({ type: `${type}.update`, id, data: pickProperties(expected, changedNames) });
    }
  }
  // A row that was deleted later may have been purged, which removes its values.
  if (type === 'row' && (!current?.deletedAt || hasLostChange)) {
    items.push(...listLostValues(expected, current, userId));
  }
  if (current && hasLostChange && expected.deletedAt && !current.deletedAt) {
    items.push({ type: `${type}.delete`, id });
  }
  return items;
}

function listLostValues(expectedRow, currentRow, userId) {
  return Object.entries(expectedRow.values)
    .filter(([fieldId, { data, updatedAt, updatedBy }]) => {
      const currentValue = currentRow?.values[fieldId];
      if (updatedBy !== userId || areValuesEqual(data, currentValue?.data)) return false;
      return !currentValue || currentValue.updatedAt < updatedAt;
    })
    .map(([fieldId, { data, updatedAt }]) => ({
      type: 'value.set',
      rowId: expectedRow.id,
      fieldId,
      data,
      updatedAt,
    }));
}

function pickProperties(record, names) {
  const definedNames = names.filter((name) => record[name] !== undefined);
  return Object.fromEntries(definedNames.map((name) => [name, record[name]]));
}
