import { buffers } from 'redux-saga';
import { actionChannel, call, delay, flush, put, race, take, takeEvery } from 'redux-saga/effects';

import { ApiError } from '../api/ApiError.js';
import { lastSyncRecorded } from '../store/accountSlice.js';
import {
  messageSendEnded,
  messageSendRequested,
  messageSendStarted,
  syncFailed,
  syncRequested,
  syncStarted,
  syncSucceeded,
} from '../store/syncSlice.js';
import { getRetryDelay } from './retryDelay.js';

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
    yield put(syncFailed(reportError(error)));
    return error;
  }
  yield put(syncSucceeded());
  yield put(lastSyncRecorded(new Date(clock.now()).toISOString()));
  return null;
}

/** Sends the message queue until it is cancelled or the server refuses the session. */
export function* runMessageLoop({ runner, timing }) {
  const wakeUps = yield actionChannel(wakesMessageLoop, buffers.sliding(1));

  let failureCount = 0;
  while (true) {
    yield flush(wakeUps);
    yield put(messageSendStarted());
    try {
      yield call(runner.runUntilIdle);
    } catch (error) {
      yield put(messageSendEnded(reportError(error)));
      if (error.isSessionRefused) return;
      failureCount += 1;
      yield call(waitBeforeRetry, { error, failureCount, wakeUps, timing });
      continue;
    }
    yield put(messageSendEnded(null));
    failureCount = 0;
    yield take(wakeUps);
  }
}

function wakesMessageLoop(action) {
  if (syncRequested.match(action)) return Boolean(action.payload.refreshList);
  return messageSendRequested.match(action);
}

/** Logs an error that is not the network's, and returns what the user is told. */
function reportError(error) {
  if (error instanceof ApiError) return { isOffline: error.isOffline, message: error.message };
  console.error('Sync step failed', error);
  return { isOffline: false, message: storageErrorMessage };
}

function* waitBeforeRetry({ error, failureCount, wakeUps, timing }) {
  if (error.retryAfterSeconds) {
    yield delay(Math.min(error.retryAfterSeconds * 1000, timing.maximumRetryDelay));
    return;
  }
  yield race([take(wakeUps), delay(getRetryDelay(failureCount, timing))]);
}

/** Socket.IO delivers at most once, so an idle device still compares its cursors now and then. */
function* waitForRequest({ runner, socket, wakeUps, timing }) {
  // Socket.IO does not reconnect by itself after the server refused or closed the connection.
  if (!socket.active) socket.connect();
  const interval = socket.connected ? timing.connectedPollInterval : timing.pollInterval;
  const { hasTimedOut } = yield race({ request: take(wakeUps), hasTimedOut: delay(interval) });
  if (hasTimedOut) runner.addRequest({ refreshList: true });
}
