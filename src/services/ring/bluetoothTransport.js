/**
 * The Bluetooth Low Energy operations that the ring drivers need. UUIDs are
 * lower-case and 128-bit. Every failure is a RingError.
 *
 * @typedef {'on' | 'off' | 'unauthorized' | 'unsupported'} BluetoothState
 *
 * @typedef {object} Peripheral
 * @property {string} bleId MAC address on Android; a per-phone UUID on iOS.
 * @property {string | null} name Advertised name.
 * @property {number | null} rssi Signal strength in dBm; null when already connected.
 * @property {string[]} serviceUuids Advertised services, which may be incomplete.
 *
 * @typedef {object} BluetoothConnection
 * @property {(uuid: string) => boolean} hasCharacteristic Whether discovery found it.
 * @property {(uuid: string) => Promise<Uint8Array>} read Reads a characteristic.
 * @property {(uuid: string, bytes: Uint8Array) => Promise<void>} write Writes a characteristic.
 * @property {(listeners: Record<string, (bytes: Uint8Array) => void>) => Promise<void>} subscribe
 *   Enables notifications by characteristic UUID, until the connection ends.
 * @property {(listener: () => void) => void} onDisconnect Called once, whichever side disconnects.
 * @property {() => Promise<void>} disconnect Never rejects.
 *
 * @typedef {object} BluetoothTransport
 * @property {() => Promise<BluetoothState>} getState The adapter's state.
 * @property {(listener: (state: BluetoothState) => void) => () => void} onStateChange
 *   Returns a function that unsubscribes.
 * @property {(options: ScanOptions) => () => void} startScan Returns a function that stops the scan.
 * @property {(bleId: string) => Promise<BluetoothConnection>} connect
 *   Connects and discovers services, or rejects after a timeout.
 * @property {(bleId: string, onInRange: () => void) => () => void} watchPeripheral
 *   Waits without a timeout, also in the background. Returns a function that cancels.
 *
 * @typedef {object} ScanOptions
 * @property {string[]} connectedServiceUuids Connected peripherals do not advertise;
 *   those with one of these services are reported too.
 * @property {(peripheral: Peripheral) => void} onPeripheral Called repeatedly per peripheral.
 * @property {(error: Error) => void} onError The scan has failed.
 */

export {};
