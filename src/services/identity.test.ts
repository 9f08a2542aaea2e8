import { loadIdentity } from './identity';
import { createFakeTokenStorage } from '../../test/fakeServices';

const credentials = { token: 'token-1', userId: 'user-1' };

it('clears a token found at first launch', async () => {
  const tokenStorage = createFakeTokenStorage(credentials);

  const identity = await loadIdentity(tokenStorage);

  expect(identity.credentials).toBeNull();
  expect(await tokenStorage.loadCredentials()).toBeNull();
});

it('returns the same device id and the stored token at later launches', async () => {
  const tokenStorage = createFakeTokenStorage();
  const { deviceId } = await loadIdentity(tokenStorage);
  await tokenStorage.saveCredentials(credentials);

  expect(await loadIdentity(tokenStorage)).toEqual({ deviceId, credentials });
});
