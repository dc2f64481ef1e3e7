import { createSignedInDevice } from '../../../__tests__/support/testDevice';

it('stores the sign-in under a key that omits the API key', async () => {
  const { storage } = await createSignedInDevice();

  const authKeys = [...storage.items.keys()].filter(key =>
    key.startsWith('firebase:'),
  );

  expect(authKeys).toEqual(['firebase:authUser']);
});
