import { deleteApp } from 'firebase/app';
import { createEmulatorClients } from '../../dev/emulatorClients';
import { createAuthPersistence } from '../../src/services/api/authPersistence';

const clientsByDeviceName = new Map();

export function openFirebaseClients(deviceName, storage) {
  const clients = createEmulatorClients(
    createAuthPersistence(storage),
    deviceName,
  );
  clientsByDeviceName.set(deviceName, clients);
  return clients;
}

export async function closeFirebaseClients(
  deviceNames = [...clientsByDeviceName.keys()],
) {
  for (const deviceName of deviceNames) {
    const { auth } = clientsByDeviceName.get(deviceName);
    clientsByDeviceName.delete(deviceName);
    await deleteApp(auth.app);
  }
}
