import {
  type Counters,
  MachineModel,
  type ModelMetrics,
  type ModelOptions,
  ZERO_COUNTERS,
} from './MachineModel';
import { type DeviceContext, type DeviceOptions, SimulatedDevice } from './SimulatedDevice';

/** A device that reports the motion of a machine, in any protocol. */
export abstract class SimulatedEquipment extends SimulatedDevice {
  protected readonly model: MachineModel;

  constructor(context: DeviceContext, deviceOptions: DeviceOptions, modelOptions: ModelOptions) {
    super(context, deviceOptions);
    this.model = new MachineModel(context.clock, modelOptions);
  }

  /** The true values, whatever the device reports. A treadmill's `speedKmh` is its belt's. */
  getMetrics(): ModelMetrics & Counters {
    return this.model.getMetrics();
  }

  getEffort(): number {
    return this.model.getEffort();
  }

  /** From 0 (standstill) to 1 (sprint). It undoes `setMetrics`, and does not affect a belt. */
  setEffort(effort: number): void {
    this.model.setEffort(effort);
  }

  /** Holds exact values, with no status notification. `speedKmh` moves a belt at once. */
  setMetrics(metrics: Partial<ModelMetrics>): void {
    this.model.setMetrics(metrics);
  }

  setCounters(counters: Partial<Counters>): void {
    this.model.setCounters(counters);
  }

  resetCounters(): void {
    this.model.setCounters(ZERO_COUNTERS);
  }

  protected override handleConnect(): void {
    this.model.startIntegration();
  }

  /** Returns the metrics for a packet, and passes the load on to the user's heart rate. */
  protected sampleMetrics(): ModelMetrics & Counters {
    const metrics = this.model.getMetrics();
    this.context.user.setLoad(metrics.powerW);
    return metrics;
  }
}
