import type { Clock, SyncAdapters } from '../device';
import { ApiClient } from './api-client';
import { CredentialStore } from './credential-store';
import { hasHttpStatus } from './fault';

async function revokeToken(api: ApiClient, deleteStore: boolean): Promise<void> {
  try {
    if (deleteStore) {
      await api.deleteStore();
      return;
    }
    const currentDevice = (await api.listDevices()).find(({ isCurrent }) => isCurrent);
    if (currentDevice) {
      await api.removeDevice(currentDevice.id);
    }
  } catch (error) {
    // 401 means that the token is already revoked.
    if (!hasHttpStatus(error, 401)) {
      throw error;
    }
  }
}

/** Leaves or deletes the store of each old token, then erases it. Rejects if any token remains. */
export async function sendRevocations(adapters: SyncAdapters, clock: Clock): Promise<void> {
  const credentials = new CredentialStore(adapters);
  const { revocations } = await credentials.load();
  const requests = revocations.map(async (revocation) => {
    await revokeToken(new ApiClient(revocation, adapters, clock), revocation.deleteStore);
    await credentials.update((current) => ({
      ...current,
      revocations: current.revocations.filter(({ token }) => token !== revocation.token),
    }));
  });
  await Promise.all(requests);
}
