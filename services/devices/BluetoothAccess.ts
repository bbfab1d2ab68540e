/** The system prompts that Bluetooth needs. */
export interface BluetoothAccess {
  /** Never prompts. On iOS it is false until `requestPermission` has run in this process. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the permission is missing, and resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  requestEnableAdapter(): Promise<void>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}
