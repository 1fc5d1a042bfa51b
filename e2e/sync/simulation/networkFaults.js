import { setTimeout as delay } from 'node:timers/promises';

const unavailable = {
  status: 503,
  body: { error: { code: 'unavailable', message: 'Restarting' } },
};

/** Interceptor handlers. `random` is the device's own generator. */
const networkFaults = {
  dropRequest: () => null,
  answerUnavailable: () => unavailable,
  answerAsCaptivePortal: () => ({ status: 200, body: '<h1>Hotel Wi-Fi</h1>' }),

  async dropResponse(request, forward) {
    await forward(request);
    return null;
  },

  async duplicateRequest(request, forward) {
    const [response] = await Promise.all([forward(request), forward(request)]);
    return response;
  },

  /** The device gives up first, so the server receives this request after its retry. */
  deliverRequestLate(request, forward, random) {
    return Promise.race([null, delay(random.getInteger(150)).then(() => forward(request))]);
  },

  async delayResponse(request, forward, random) {
    const response = await forward(request);
    await delay(random.getInteger(100));
    return response;
  },
};

const syncPaths = ['/sync/push', '/sync/pull', '/workspaces'];

/** Disturbs a share of the device's sync requests, and returns a function that ends this. */
export function injectNetworkFaults(device, { random, faultRate }) {
  return device.intercept(null, (request, forward) => {
    if (!syncPaths.includes(request.path) || !random.drawChance(faultRate)) return forward(request);
    return random.pick(Object.values(networkFaults))(request, forward, random);
  });
}
