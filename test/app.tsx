import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { PlatformContext } from '../src/platform/PlatformContext';
import { waitForFileOperations } from './fileOperations';
import { addPet, openTestStore } from './store';
import { createTestServices } from './testServices';

/** Opens the app's database for setup or assertions. The app does not see these writes until it starts. */
export async function withStore(services, task) {
  const store = await openTestStore(services);
  try {
    return await task(store);
  } finally {
    await store.database.close();
  }
}

/** Lets file and database work, and the renders that follow it, finish. */
export async function waitUntilIdle() {
  for (let round = 0; round < 6; round += 1) {
    await act(async () => {
      await waitForFileOperations();
      await jest.advanceTimersByTimeAsync(1);
    });
  }
}

/** Starts the real router and screens on `services`. */
export async function startApp(services = createTestServices(), initialUrl = '/') {
  const wrapper = ({ children }) => <PlatformContext value={services}>{children}</PlatformContext>;
  const app = await renderRouter('./src/app', { initialUrl, wrapper });
  await waitUntilIdle();
  return app;
}

/** Starts the app with one pet, Mochi, and the records that `seed(store, pet)` adds. */
export async function startAppWithPet({
  services = createTestServices(),
  url = '/',
  pet: petFields = {},
  seed = undefined,
} = {}) {
  const pet = await withStore(services, async (store) => {
    const savedPet = await addPet(store, petFields);
    await seed?.(store, savedPet);
    return savedPet;
  });
  return { services, pet, app: await startApp(services, url) };
}

export async function restartApp(services, initialUrl = '/') {
  await screen.unmount();
  return startApp(services, initialUrl);
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await waitUntilIdle();
}

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilIdle();
}

/** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) row through its picker. */
export async function pickValue(label, value) {
  await pressControl(new RegExp(`^${label}, `));
  await enterText(`${label} picker`, value);
}

export async function moveToForeground(services) {
  await act(() => services.device.emitForeground());
  await waitUntilIdle();
}

/** Awaits `beforeQuery` before each statement that matches `pattern`, on connections that are opened later. */
function interceptQueries(services, pattern, beforeQuery) {
  const { open } = services.databaseDriver;
  services.databaseDriver.open = async (name) => {
    const connection = await open(name);
    async function runQuery(sql, parameters) {
      if (pattern.test(sql)) await beforeQuery();
      return connection.query(sql, parameters);
    }
    return { ...connection, query: runQuery };
  };
}

/** Makes statements that match `pattern` fail until the returned function is called. Call it before starting the app. */
export function failQueries(services, pattern, message = 'database or disk is full') {
  let isFailing = true;
  interceptQueries(services, pattern, () => {
    if (isFailing) throw new Error(message);
  });
  return () => void (isFailing = false);
}

/**
 * Returns a function that holds back the statements that match `pattern`, and that itself returns the function
 * to resume them. Call it before starting the app.
 */
export function createQueryPause(services, pattern) {
  let pause = null;
  interceptQueries(services, pattern, () => pause?.promise);
  return () => {
    pause = Promise.withResolvers();
    return pause.resolve;
  };
}
