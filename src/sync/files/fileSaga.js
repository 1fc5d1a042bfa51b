import { buffers, eventChannel } from 'redux-saga';
import { call, cancelled, delay, flush, race, take } from 'redux-saga/effects';

import { ApiError } from '../../api/ApiError.js';
import { getRetryDelay } from '../retryDelay.js';

/**
 * Runs `task` now and after each wake-up, and again with backoff while it rejects, until cancelled.
 *
 * @param {(wakeUp: () => void) => () => void} options.subscribe Returns a function to unsubscribe.
 * @param {number} [options.minimumInterval] Merges the wake-ups of this many ms into one run.
 */
export function* runFileLoop({ task, subscribe, timing, minimumInterval = 0 }) {
  const wakeUps = eventChannel((emit) => subscribe(() => emit(true)), buffers.sliding(1));
  let failureCount = 0;
  try {
    while (true) {
      yield flush(wakeUps);
      failureCount = (yield call(attemptTask, task)) ? 0 : failureCount + 1;
      if (minimumInterval > 0) yield delay(minimumInterval);
      if (failureCount === 0) yield take(wakeUps);
      else yield race([take(wakeUps), delay(getRetryDelay(failureCount, timing))]);
    }
  } finally {
    if (yield cancelled()) wakeUps.close();
  }
}

function* attemptTask(task) {
  try {
    yield call(task);
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) console.error('File task failed', error);
    return false;
  }
}
