// Bounded TCP and TLS listening for the device ports.
export type { DeviceConnection, Session } from './connection';
export { listenForDevices, type DeviceListener, type ListenerOptions } from './listener';
export { serveDevicePort } from './device-port';
