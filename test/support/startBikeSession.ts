import type { MachineOptions } from '../simulator/ftms/machineConfig';
import type { launchSignedIn } from './launchServices';

/** Starts a session through the services, for a test that is not about the Train screens. */
export async function startBikeSession(
  { phone, accountServices }: Awaited<ReturnType<typeof launchSignedIn>>,
  options?: MachineOptions,
) {
  const bike = phone.bleTransport.addMachine('bike', options);
  await accountServices.connectionManager.connectDevice({
    id: bike.id,
    category: 'machine',
    isRemembered: false,
  });
  accountServices.recorder.startSession({ mode: 'dashboard' });
  return bike;
}
