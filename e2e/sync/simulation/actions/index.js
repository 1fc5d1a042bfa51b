import { chatActions } from './chatActions.js';
import { deviceActions } from './deviceActions.js';
import { failedChangeActions } from './failedChangeActions.js';
import { memberActions } from './memberActions.js';
import { rowActions } from './rowActions.js';
import { structureActions } from './structureActions.js';

/**
 * One thing that a user, or the world, does to one device. An action does nothing when the device
 * has no record for it, and may reject with a `CommandError` when the app refuses it.
 *
 * @typedef {object} Action
 * @property {number} weight Its relative frequency.
 * @property {(participant: import('../createWorld.js').Participant, world: object) => Promise} run
 */

/** @type {Record<string, Action>} */
export const actions = {
  ...rowActions,
  ...structureActions,
  ...chatActions,
  ...failedChangeActions,
  ...memberActions,
  ...deviceActions,
};
