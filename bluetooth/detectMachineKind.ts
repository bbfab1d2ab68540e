import type { MachineKind } from '../domain/machine';
import { type Clock, waitForDelay } from '../utils/clock';
import type { BleConnection, CharacteristicId } from './BleTransport';

/** Machines notify about once a second, and enabling the notifications takes time too. */
const DETECTION_DURATION_MS = 2500;

export interface DataSource {
  id: CharacteristicId;
  machineKind: MachineKind;
}

function findOnlyKind(sources: Iterable<DataSource>): MachineKind | undefined {
  const kinds = new Set(Array.from(sources, ({ machineKind }) => machineKind));
  return kinds.size === 1 ? [...kinds][0] : undefined;
}

/** Resolves to the only kind among `sources`, else to the only kind that delivers packets. */
export async function detectMachineKind(
  connection: BleConnection,
  sources: readonly DataSource[],
  clock: Clock,
): Promise<MachineKind | undefined> {
  const onlyKind = findOnlyKind(sources);
  if (onlyKind !== undefined) return onlyKind;

  // These subscriptions end with the connection. Removing one would queue a descriptor write that
  // can disable the notifications after the link has subscribed.
  const activeSources = new Set<DataSource>();
  for (const source of sources) {
    connection.subscribeToCharacteristic(source.id, () => activeSources.add(source));
  }
  await waitForDelay(clock, DETECTION_DURATION_MS);
  return findOnlyKind(activeSources);
}
