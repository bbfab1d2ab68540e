import type { Uuid } from '../../bluetooth/BleTransport';
import type { MachineKind, MachineReading, MachineSetting } from '../../domain/machine';
import { ControlPoint, type ReceivedCommand } from './ftms/ControlPoint';
import {
  CONTROL_POINT_UUID,
  describeFtmsDevice,
  MACHINE_STATUS_UUID,
} from './ftms/describeFtmsDevice';
import { DATA_CHARACTERISTIC_UUIDS, encodeMachineData } from './ftms/encodeMachineData';
import type { MachineBehavior, MachineConfig } from './ftms/machineConfig';
import { MachineConsole, type StatusPacket } from './ftms/MachineConsole';
import { getUnitFactor } from './ftms/settingFormats';
import type { ModelMetrics } from './MachineModel';
import type { DeviceContext } from './SimulatedDevice';
import { SimulatedEquipment } from './SimulatedEquipment';

const STEPS_PER_FLOOR = 16;

/** An FTMS machine. A treadmill stands still until it is started; the others are in use. */
export class SimulatedMachine extends SimulatedEquipment {
  readonly behavior: MachineBehavior;
  private readonly machineConsole: MachineConsole;
  private readonly controlPoint: ControlPoint;
  private fixedHr?: number;

  constructor(
    context: DeviceContext,
    readonly kind: MachineKind,
    private readonly config: MachineConfig,
  ) {
    super(context, describeFtmsDevice(kind, config), {
      kind,
      hasMotor: kind === 'treadmill',
      resistanceRange: config.ranges.resistance,
    });
    this.behavior = config;
    this.machineConsole = new MachineConsole(this.model, config);
    this.controlPoint = new ControlPoint({
      clock: context.clock,
      device: this,
      model: this.model,
      machineConsole: this.machineConsole,
      behavior: this.behavior,
    });
  }

  /** Every control point write that the machine has received, oldest first. */
  get commands(): readonly ReceivedCommand[] {
    return this.controlPoint.commands;
  }

  /** False from a stop or pause until the next start. A stopped belt still decelerates. */
  get isRunning(): boolean {
    return this.model.isRunning;
  }

  /** In true units. The speed target of a stopped belt is 0. */
  getTarget(setting: MachineSetting): number {
    return this.model.getTarget(setting);
  }

  override setMetrics({ hr, ...metrics }: Partial<ModelMetrics> & { hr?: number }): void {
    this.fixedHr = hr ?? this.fixedHr;
    super.setMetrics(metrics);
  }

  pressStart(): void {
    if (this.machineConsole.canStart) this.sendStatus(this.machineConsole.startMachine());
  }

  pressStop(): void {
    this.sendStatus(this.machineConsole.stopMachine('stop'));
  }

  pressPause(): void {
    this.sendStatus(this.machineConsole.stopMachine('pause'));
  }

  /** Stops the machine, which cannot start until `insertSafetyKey`. */
  removeSafetyKey(): void {
    this.sendStatus(this.machineConsole.removeSafetyKey());
  }

  insertSafetyKey(): void {
    this.machineConsole.isSafetyKeyInserted = true;
  }

  /** Sets a target in true units with the console's keys. A stopped belt ignores a speed. */
  setConsoleTarget(setting: MachineSetting, value: number): void {
    if (setting === 'speedKmh' && !this.model.isRunning) return;
    this.sendStatus(this.machineConsole.setTarget(setting, value));
  }

  revokeControl(): void {
    this.controlPoint.revokeControl();
  }

  protected override handleWrite(characteristicUuid: Uuid, bytes: Uint8Array): void {
    if (characteristicUuid !== CONTROL_POINT_UUID) {
      throw new Error(`characteristic ${characteristicUuid} is not writable`);
    }
    this.controlPoint.handleWrite(bytes);
  }

  protected override handleDisconnect(): void {
    this.controlPoint.handleDisconnect();
  }

  protected override sendPeriodicPackets(): void {
    if (this.controlPoint.isAwaitingStart) return;
    const bytes = encodeMachineData(this.kind, this.behavior.reportedFields, this.sampleReading());
    this.sendNotification(DATA_CHARACTERISTIC_UUIDS[this.kind], bytes);
  }

  private sampleReading(): Required<MachineReading> {
    const { speedKmh, distanceM, cycleCount, ...metrics } = this.sampleMetrics();
    const unitFactor = getUnitFactor('speedKmh', this.config.dataSpeedUnit);
    const measuredHr = this.behavior.measuresHeartRate ? this.context.user.getHeartRate() : 0;
    return {
      ...metrics,
      speedKmh: speedKmh / unitFactor,
      distanceM: distanceM / unitFactor,
      paceSPer500m: speedKmh > 0 ? 1800 / speedKmh : 0,
      hr: this.fixedHr ?? measuredHr,
      strokeCount: cycleCount,
      stepCount: cycleCount,
      strideCount: cycleCount / 2,
      floorCount: Math.floor(cycleCount / STEPS_PER_FLOOR),
    };
  }

  private sendStatus(status: StatusPacket): void {
    this.sendNotification(MACHINE_STATUS_UUID, status);
  }
}
