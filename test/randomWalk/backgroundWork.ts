import { act } from '@testing-library/react-native';

/** The app is idle after this many consecutive timer ticks without a storage call. */
const IDLE_TICK_COUNT = 2;

/**
 * Observes the storage calls of `services` and returns a function that resolves when the app is idle. Fake time
 * stands still during real I/O, so the state after each action does not depend on the machine's speed.
 */
export function trackBackgroundWork(services) {
  const pendingCalls = new Set();
  let callCount = 0;

  function trackMethod(method) {
    return (...parameters) => {
      const result = method(...parameters);
      if (typeof result?.then !== 'function') return result;
      callCount += 1;
      // A resolved database connection, reader or writer has methods to track too.
      const call = result.then(trackMethods).finally(() => pendingCalls.delete(call));
      pendingCalls.add(call);
      return call;
    };
  }

  function trackMethods(target) {
    for (const [name, value] of Object.entries(typeof target?.close === 'function' ? target : {}))
      target[name] = trackMethod(value);
    return target;
  }

  for (const service of [services.databaseDriver, services.fileSystem, services.imageResizer]) {
    for (const [name, value] of Object.entries(service))
      if (typeof value === 'function') service[name] = trackMethod(value);
  }

  async function runTick() {
    await jest.advanceTimersByTimeAsync(1);
    while (pendingCalls.size > 0) {
      await Promise.allSettled(pendingCalls);
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  return async function waitForBackgroundWork() {
    for (let idleTickCount = 0; idleTickCount < IDLE_TICK_COUNT;) {
      const previousCallCount = callCount;
      await act(runTick);
      idleTickCount = callCount === previousCallCount ? idleTickCount + 1 : 0;
    }
  };
}
