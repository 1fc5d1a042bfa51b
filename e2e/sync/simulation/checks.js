import { areValuesEqual, getItemTarget } from '@fieldstone/domain';

import { groupBy } from '../../../src/database/collections.js';
import { isReadStateItem } from '../../../src/database/queues.js';

const format = (value) => JSON.stringify(value);
const getValueKey = ({ rowId, fieldId }) => `${rowId}/${fieldId}`;
const isValueItem = (item) => item.type === 'value.set';

// The ledger does not see the socket, so `chatChecks` follows new messages. Read markers coalesce.
const isAlwaysPushed = (item) => item.type !== 'message.create' && !isReadStateItem(item);
// An erasure does not wait for the message queue's answer, so its items may be applied and listed.
const isSettledOnce = (item) => !['message', 'attachment'].includes(getItemTarget(item).recordType);

/** Returns the items of `items` that `otherItems` lacks, counting repetitions. */
function subtractItems(items, otherItems) {
  const unmatchedItems = groupBy(otherItems, format);
  return items.filter((item) => !unmatchedItems.get(format(item))?.pop());
}

export function listRefusedEntries({ failedEntries, ledger }) {
  return [...failedEntries, ...ledger.resolvedEntries];
}

function listSettledItems(device) {
  return [...device.appliedItems, ...listRefusedEntries(device).flatMap(({ items }) => items)];
}

function listRecordDifferences(actualRecords, expectedRecords) {
  return [...new Set([...actualRecords.keys(), ...expectedRecords.keys()])]
    .map((id) => [actualRecords.get(id), expectedRecords.get(id)])
    .filter((pair) => !areValuesEqual(...pair))
    .map(([actual, expected]) => `has ${format(actual)}, expected ${format(expected)}`);
}

export function checkEachDevice(checkDevice) {
  return (outcome) =>
    outcome.devices.flatMap((device) =>
      checkDevice(device, outcome).map((violation) => `${device.name} ${violation}`),
    );
}

function listDroppedChanges(device, { serverRecords }) {
  const missingCreates = device.appliedItems.filter(
    (item) => item.type.endsWith('.create') && !serverRecords.has(item.id),
  );
  return [
    ...subtractItems(device.ledger.savedItems.filter(isAlwaysPushed), listSettledItems(device)),
    ...missingCreates,
  ].map((item) => `dropped ${format(item)}`);
}

/** Only an item that is malformed on purpose may fail with a code that blames no other change. */
function listCollateralFailures(device) {
  const malformedData = new Set(device.ledger.malformedItems.map(({ data }) => format(data)));
  const failures = listRefusedEntries(device)
    .filter(({ code }) => ['invalid_item', 'internal_error'].includes(code))
    .filter(({ items }) => !malformedData.has(format(items[0].data)));
  return [
    ...failures.map(({ items, reason }) => `failed ${format(items[0])}: ${reason}`),
    ...device.outboxEntries.map(({ items }) => `still holds ${items}`),
  ];
}

function listRepeatedEffects(outcome) {
  const listRepetitions = checkEachDevice((device) => [
    ...subtractItems(listSettledItems(device).filter(isSettledOnce), device.ledger.savedItems).map(
      (item) => `settled ${format(item)} more often than it was saved`,
    ),
    ...[...device.ledger.answersByBatchId]
      .filter(([, answers]) => answers.some((answer) => !areValuesEqual(answer, answers[0])))
      .map(([batchId]) => `repeated batch ${batchId} with other items or results`),
  ]);
  const valueItems = outcome.devices.flatMap(({ appliedItems }) =>
    appliedItems.filter(isValueItem),
  );
  const writesByKey = groupBy(valueItems, getValueKey);
  const editsByKey = groupBy(
    outcome.history.filter((entry) => !entry.isConversion),
    getValueKey,
  );
  return [
    ...listRepetitions(outcome),
    ...[...editsByKey]
      .filter(([key, edits]) => edits.length > (writesByKey.get(key)?.length ?? 0))
      .map(([key]) => `value ${key} has more history entries than applied writes`),
  ];
}

function listDivergences({ isMember, displayedRecords }, { devices }) {
  const firstMember = devices.find((device) => device.isMember);
  const expectedRecords = isMember ? firstMember.displayedRecords : new Map();
  return listRecordDifferences(displayedRecords, expectedRecords);
}

/** A value that the server refused is covered by `savedChangesAreKept`. */
function listUnrecoverableValues({ appliedItems }, { serverRecords, history }) {
  const historyByKey = groupBy(history, getValueKey);
  function isRecoverable(item) {
    const currentData = serverRecords.get(item.rowId)?.values[item.fieldId]?.data;
    const earlierData = (historyByKey.get(getValueKey(item)) ?? []).map(
      (entry) => entry.previousData,
    );
    return [currentData, ...earlierData].some((data) => areValuesEqual(data, item.data));
  }
  return appliedItems
    .filter((item) => isValueItem(item) && !isRecoverable(item))
    .map((item) => `wrote ${format(item)}, which is neither current nor in the history`);
}

/**
 * The sync protocol's six guarantees in order, and the indexes. Each takes the result of
 * `readOutcome` and returns a description of every violation.
 *
 * @type {Record<string, (outcome: object) => string[]>}
 */
export const checks = {
  savedChangesAreKept: checkEachDevice(listDroppedChanges),
  rejectionsAreIsolated: checkEachDevice(listCollateralFailures),
  retriesAreHarmless: listRepeatedEffects,
  pullsMissNothing: checkEachDevice(({ pulledRecords, fullPullRecords }) =>
    listRecordDifferences(pulledRecords, fullPullRecords),
  ),
  devicesConverge: checkEachDevice(listDivergences),
  overwrittenValuesAreRecoverable: checkEachDevice(listUnrecoverableValues),
  indexesEqualRebuild: checkEachDevice(({ indexDifferences }) => indexDifferences),
};
