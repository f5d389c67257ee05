import { createByteReader } from '../../../src/services/ring/byteReader';
import { decodeBcd } from '../../../src/services/ring/colmi/dayLogs';
import { encodePacket } from '../../../src/services/ring/colmi/framing';
import {
  BIG_DATA_NOTIFY_UUID,
  BIG_DATA_TYPE,
  BIG_DATA_WRITE_UUID,
  COMMAND,
  COMMAND_NOTIFY_UUID,
  COMMAND_WRITE_UUID,
  NOTIFICATION,
  REAL_TIME_KIND,
  REAL_TIME_NOT_WORN,
  SETTINGS_ACTION,
} from '../../../src/services/ring/colmi/protocol';
import { getPhoneUtcOffsetMinutes } from '../../../src/services/ring/wallTime';
import { MINUTE_MS } from '../../../src/utils/timeUnits';
import {
  encodeActivityLog,
  encodeHeartRateLog,
  encodeSleepLog,
  encodeSpo2Log,
} from './colmiLogPackets';

const REPLY_DELAY_MS = 60;
const MEASUREMENT_INTERVAL_MS = 250;
const CAPABILITIES = [1, 0, 0, 2, 0, 0, 0, 0, 1];

/**
 * A Colmi ring at the packet level. `firmware` holds its mutable state; a test can set
 * `firmware.transformReply(request, packets)` to corrupt, drop or add packets, and
 * the string "disconnect" among them drops the connection.
 *
 * @param {object} options `bleId`, `name`, `rssi`, and its RingLogs as `logs`.
 * @returns {object} A SimulatedPeripheral with `firmware`, `getWallTime`, `announceData` and `setBattery`.
 */
export const createSimulatedColmiRing = ({ bleId, name, rssi, logs }) => {
  const firmware = {
    clockOffsetMs: getPhoneUtcOffsetMinutes(Date.now()) * MINUTE_MS,
    battery: { percent: 82, isCharging: false },
    settings: {
      [COMMAND.heartRateSettings]: [2, 30],
      [COMMAND.spo2Settings]: [0],
    },
    transformReply: (request, packets) => packets,
  };
  let central = null;
  let measurementInterval;

  const getWallTime = () => Date.now() + firmware.clockOffsetMs;
  const sendPacket = (command, data) =>
    central?.notify(COMMAND_NOTIFY_UUID, encodePacket(command, data));
  const getBatteryBytes = () => [
    firmware.battery.percent,
    Number(firmware.battery.isCharging),
  ];

  const setTime = packet => {
    const [year, month, ...rest] = [...packet.subarray(1, 7)].map(decodeBcd);
    firmware.clockOffsetMs =
      Date.UTC(2000 + year, month - 1, ...rest) - Date.now();
    return [
      encodePacket(COMMAND.packetSize, [0xf1]),
      encodePacket(COMMAND.setTime, CAPABILITIES),
    ];
  };

  const handleSettings = ([command, action, ...data]) => {
    if (action === SETTINGS_ACTION.write) {
      firmware.settings[command] = data.slice(0, 2);
      return [encodePacket(command, [action])];
    }
    return [encodePacket(command, [action, ...firmware.settings[command]])];
  };

  const startMeasurement = ([command, kind]) => {
    measurementInterval = setInterval(() => {
      const value =
        kind === REAL_TIME_KIND.hr
          ? logs.measureHeartRate()
          : logs.measureSpo2();
      sendPacket(
        command,
        value === null ? [kind, REAL_TIME_NOT_WORN] : [kind, 0, value],
      );
    }, MEASUREMENT_INTERVAL_MS);
    return [encodePacket(command, [kind])];
  };

  const stopMeasurement = () => {
    clearInterval(measurementInterval);
    return [];
  };

  const commandHandlers = {
    [COMMAND.clientName]: () => [encodePacket(COMMAND.clientName)],
    [COMMAND.setTime]: setTime,
    [COMMAND.battery]: () => [encodePacket(COMMAND.battery, getBatteryBytes())],
    [COMMAND.heartRateSettings]: handleSettings,
    [COMMAND.spo2Settings]: handleSettings,
    [COMMAND.startRealTime]: startMeasurement,
    [COMMAND.stopRealTime]: stopMeasurement,
    [COMMAND.activityLog]: packet =>
      encodeActivityLog(logs, packet[1], getWallTime()),
    [COMMAND.heartRateLog]: packet => {
      const dayStart = createByteReader(packet.subarray(1)).readUint32() * 1000;
      return encodeHeartRateLog(logs, dayStart, getWallTime());
    },
  };

  const buildBigDataReply = frame => {
    const encodeLog =
      frame[1] === BIG_DATA_TYPE.spo2 ? encodeSpo2Log : encodeSleepLog;
    return encodeLog(logs, getWallTime());
  };

  const handleWrite = (uuid, request) => {
    const isBigData = uuid === BIG_DATA_WRITE_UUID;
    const notifyUuid = isBigData ? BIG_DATA_NOTIFY_UUID : COMMAND_NOTIFY_UUID;
    const packets = firmware.transformReply(
      request,
      isBigData
        ? buildBigDataReply(request)
        : commandHandlers[request[0]](request),
    );
    const { notify, disconnect } = central;
    setTimeout(() => {
      for (const packet of packets) {
        if (packet === 'disconnect') {
          disconnect();
        } else {
          notify(notifyUuid, packet);
        }
      }
    }, REPLY_DELAY_MS);
  };

  return {
    advertisement: { bleId, name, rssi, serviceUuids: [] },
    characteristicUuids: [
      COMMAND_WRITE_UUID,
      COMMAND_NOTIFY_UUID,
      BIG_DATA_WRITE_UUID,
      BIG_DATA_NOTIFY_UUID,
    ],
    firmware,
    write: handleWrite,
    getWallTime,
    attach(newCentral) {
      central = newCentral;
    },
    detach() {
      central = null;
      stopMeasurement();
    },
    announceData: kind =>
      sendPacket(COMMAND.notification, [NOTIFICATION[kind]]),
    setBattery(battery) {
      firmware.battery = battery;
      sendPacket(COMMAND.notification, [
        NOTIFICATION.battery,
        ...getBatteryBytes(),
      ]);
    },
  };
};
