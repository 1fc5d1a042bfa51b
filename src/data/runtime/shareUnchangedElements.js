import { areValuesEqual } from '@fieldstone/domain';

/**
 * Returns a `structuralSharing` function for results whose `property` is an array of records.
 * The default sharing compares by index, which renews every record after an insertion.
 */
export function shareUnchangedElements(property) {
  return (previousResult, nextResult) => {
    if (!previousResult || !nextResult) return nextResult;
    const previousById = new Map(previousResult[property].map((record) => [record.id, record]));
    const records = nextResult[property].map((record) => {
      const previousRecord = previousById.get(record.id);
      return areValuesEqual(previousRecord, record) ? previousRecord : record;
    });
    const sharedResult = { ...nextResult, [property]: records };
    return areValuesEqual(previousResult, sharedResult) ? previousResult : sharedResult;
  };
}
