import { buffers } from 'redux-saga';
import { actionChannel, call, delay, flush, put, race, take, takeEvery } from 'redux-saga/effects';

import { ApiError } from '../api/ApiError.js';
import { lastSyncRecorded } from '../store/accountSlice.js';
import { syncFailed, syncRequested, syncStarted, syncSucceeded } from '../store/syncSlice.js';

const storageErrorMessage =
  'Fieldstone couldn’t update its storage on this device. Check that there is free space.';

/** Runs the sync loop until it is cancelled or the server refuses the session. */
export function* runSyncLoop({ runner, socket, clock, timing }) {
  const wakeUps = yield actionChannel(syncRequested.type, buffers.sliding(1));
  yield takeEvery(syncRequested.type, ({ payload }) => runner.addRequest(payload));

  let failureCount = 0;
  while (true) {
    yield flush(wakeUps);
    const error = yield call(runSync, runner, clock);
    if (error?.isSessionRefused) return;

    failureCount = error ? failureCount + 1 : 0;
    if (error) yield call(waitBeforeRetry, { error, failureCount, wakeUps, timing });
    else yield call(waitForRequest, { runner, socket, wakeUps, timing });
  }
}

/** Returns the error that ended the run, or null. */
function* runSync(runner, clock) {
  yield put(syncStarted());
  try {
    yield call(runner.runUntilIdle);
  } catch (error) {
    const isApiError = error instanceof ApiError;
    if (!isApiError) console.error('Sync step failed', error);
    const message = isApiError ? error.message : storageErrorMessage;
    yield put(syncFailed({ isOffline: isApiError && error.isOffline, message }));
    return error;
  }
  yield put(syncSucceeded());
  yield put(lastSyncRecorded(new Date(clock.now()).toISOString()));
  return null;
}

function* waitBeforeRetry({ error, failureCount, wakeUps, timing }) {
  if (error.retryAfterSeconds) {
    yield delay(Math.min(error.retryAfterSeconds * 1000, timing.maximumRetryDelay));
    return;
  }
  const backoff = timing.firstRetryDelay * 2 ** (failureCount - 1);
  const jitterFactor = 0.5 + Math.random() / 2;
  yield race([take(wakeUps), delay(Math.min(backoff, timing.maximumRetryDelay) * jitterFactor)]);
}

/** Socket.IO delivers at most once, so an idle device still compares its cursors now and then. */
function* waitForRequest({ runner, socket, wakeUps, timing }) {
  // Socket.IO does not reconnect by itself after the server refused or closed the connection.
  if (!socket.active) socket.connect();
  const interval = socket.connected ? timing.connectedPollInterval : timing.pollInterval;
  const { hasTimedOut } = yield race({ request: take(wakeUps), hasTimedOut: delay(interval) });
  if (hasTimedOut) runner.addRequest({ refreshList: true });
}
