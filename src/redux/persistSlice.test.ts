import {
  createFakeServices,
  createMemoryStorage,
} from '../../__tests__/support/fakeServices';
import { getAppRuntime } from '../appRuntime';
import VERSION_1_STATE from './fixtures/storageVersion1.json';
import { waitForRehydration } from './rehydration';

/** redux-persist stores a slice as a JSON object whose values are JSON strings. */
function serializeSlice(state, version) {
  const entries = Object.entries({
    ...state,
    _persist: { version, rehydrated: true },
  });
  return JSON.stringify(
    Object.fromEntries(
      entries.map(([name, value]) => [name, JSON.stringify(value)]),
    ),
  );
}

function createVersion1Storage() {
  return createMemoryStorage(
    Object.entries(VERSION_1_STATE).map(([name, state]) => [
      `persist:${name}`,
      serializeSlice(state, 1),
    ]),
  );
}

async function loadState(storage) {
  const { store, persistor } = getAppRuntime({
    ...createFakeServices(),
    storage,
  });
  await waitForRehydration(persistor);
  return store.getState();
}

it('opens everything that storage version 1 holds', async () => {
  expect(await loadState(createVersion1Storage())).toMatchObject(
    VERSION_1_STATE,
  );
});

it('keeps drafts, blocked users and packing lists when the device copy is unreadable', async () => {
  const storage = createVersion1Storage();
  await storage.setItem('persist:deviceCopy', '{"entries":');
  const { drafts, blockedUsers, stayPlans } = VERSION_1_STATE;

  expect(await loadState(storage)).toMatchObject({
    drafts,
    blockedUsers,
    stayPlans,
    deviceCopy: { isLoaded: false },
  });
});
