import type { BleConnection, CharacteristicId, Uuid } from '../../bluetooth/BleTransport';
import { Emitter, type Unsubscribe } from '../../utils/Emitter';

/** The device's side of a connection. */
interface GattServer {
  characteristics: readonly CharacteristicId[];
  handleRead(characteristicUuid: Uuid): Uint8Array;
  handleWrite(characteristicUuid: Uuid, bytes: Uint8Array): void;
  handleDisconnect(): void;
}

interface Subscription {
  characteristicUuid: Uuid;
  listener: (bytes: Uint8Array) => void;
}

export class SimulatedConnection implements BleConnection {
  readonly characteristics: readonly CharacteristicId[];
  private readonly disconnects = new Emitter();
  private subscriptions: readonly Subscription[] = [];
  private isOpen = true;

  constructor(private readonly server: GattServer) {
    this.characteristics = server.characteristics;
  }

  async readCharacteristic(id: CharacteristicId): Promise<Uint8Array> {
    this.assertAvailable(id);
    return this.server.handleRead(id.characteristicUuid);
  }

  async writeCharacteristic(id: CharacteristicId, bytes: Uint8Array): Promise<void> {
    this.assertAvailable(id);
    this.server.handleWrite(id.characteristicUuid, bytes);
  }

  subscribeToCharacteristic(id: CharacteristicId, listener: Subscription['listener']): Unsubscribe {
    const subscription = { characteristicUuid: id.characteristicUuid, listener };
    if (this.isOpen && this.hasCharacteristic(id)) {
      this.subscriptions = [...this.subscriptions, subscription];
    }
    return () => {
      this.subscriptions = this.subscriptions.filter((other) => other !== subscription);
    };
  }

  subscribeToDisconnect(listener: () => void): Unsubscribe {
    return this.disconnects.subscribe(listener);
  }

  async closeConnection(): Promise<void> {
    if (this.isOpen) this.releaseResources();
  }

  dropLink(): void {
    this.releaseResources();
    this.disconnects.emit();
  }

  sendNotification(characteristicUuid: Uuid, bytes: Uint8Array): void {
    for (const subscription of this.subscriptions) {
      if (subscription.characteristicUuid === characteristicUuid) subscription.listener(bytes);
    }
  }

  listSubscribedUuids(): Uuid[] {
    return this.subscriptions.map(({ characteristicUuid }) => characteristicUuid);
  }

  private releaseResources(): void {
    this.isOpen = false;
    this.subscriptions = [];
    this.server.handleDisconnect();
  }

  private hasCharacteristic({ serviceUuid, characteristicUuid }: CharacteristicId): boolean {
    return this.characteristics.some(
      (id) => id.serviceUuid === serviceUuid && id.characteristicUuid === characteristicUuid,
    );
  }

  private assertAvailable(id: CharacteristicId): void {
    if (!this.isOpen) throw new Error('device is not connected');
    if (!this.hasCharacteristic(id)) {
      throw new Error(`service ${id.serviceUuid} has no characteristic ${id.characteristicUuid}`);
    }
  }
}
