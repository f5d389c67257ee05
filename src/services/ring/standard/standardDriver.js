import { createSpotReading } from '../../readings/createReading';
import { ignoreReplyError } from '../RingError';
import { convertToInstant, getPhoneUtcOffsetMinutes } from '../wallTime';
import {
  REPORT_ALL_RECORDS,
  decodeBatteryLevel,
  decodeContinuousOximetry,
  decodeDeviceString,
  decodeHeartRate,
  decodeRecordAccessResponse,
  decodeSpotCheck,
} from './codec';
import { createMinuteReducer, getMinuteStart } from './minuteReducer';
import {
  BATTERY_LEVEL_UUID,
  CONTINUOUS_UUID,
  HEART_RATE_SERVICE_UUID,
  HEART_RATE_UUID,
  MODEL_NUMBER_UUID,
  PULSE_OXIMETER_SERVICE_UUID,
  RECORD_ACCESS_UUID,
  SPOT_CHECK_UUID,
} from './profiles';

/** @import {RingDriver} from '../drivers' */

const SERVICE_UUIDS = [HEART_RATE_SERVICE_UUID, PULSE_OXIMETER_SERVICE_UUID];
const MEASUREMENT_UUIDS = [HEART_RATE_UUID, CONTINUOUS_UUID, SPOT_CHECK_UUID];
// The limit of POST /devices.
const MAX_MODEL_LENGTH = 64;

const createListener = (decodeValue, handleValue) => bytes => {
  let value;
  try {
    value = decodeValue(bytes);
  } catch {
    // A truncated value yields no reading.
    return;
  }
  handleValue(value);
};

const openSession = async (connection, host) => {
  const reducer = createMinuteReducer(host.saveStreamedReadings);
  const hasStoredRecords =
    connection.hasCharacteristic(SPOT_CHECK_UUID) &&
    connection.hasCharacteristic(RECORD_ACCESS_UUID);
  let isTransferringRecords = hasStoredRecords;

  const handleHeartRate = ({ bpm, contact }) => {
    if (contact !== false) {
      reducer.addValue('hr', bpm);
    }
  };

  const handleContinuousOximetry = ({ spo2, pulse, usable }) => {
    if (usable) {
      reducer.addValue('spo2', spo2);
      reducer.addValue('hr', pulse);
    }
  };

  const handleSpotCheck = ({ spo2, pulse, wallTime, usable }) => {
    // A stored record without a time could be of any age.
    if (!usable || (wallTime === null && isTransferringRecords)) {
      return;
    }
    const instant =
      wallTime === null
        ? Date.now()
        : convertToInstant(wallTime, getPhoneUtcOffsetMinutes(wallTime));
    host.saveStreamedReadings(
      Object.entries({ spo2, hr: pulse })
        .filter(([, value]) => value !== null)
        .map(([kind, value]) =>
          createSpotReading(kind, value, getMinuteStart(instant)),
        ),
    );
  };

  const listeners = {
    [HEART_RATE_UUID]: createListener(decodeHeartRate, handleHeartRate),
    [CONTINUOUS_UUID]: createListener(
      decodeContinuousOximetry,
      handleContinuousOximetry,
    ),
    [SPOT_CHECK_UUID]: createListener(decodeSpotCheck, handleSpotCheck),
    [RECORD_ACCESS_UUID]: createListener(decodeRecordAccessResponse, () => {
      isTransferringRecords = false;
    }),
  };
  connection.onDisconnect(reducer.flushMinute);
  await connection.subscribe(
    Object.fromEntries(
      Object.entries(listeners).filter(([uuid]) =>
        connection.hasCharacteristic(uuid),
      ),
    ),
  );
  if (hasStoredRecords) {
    await connection.write(RECORD_ACCESS_UUID, REPORT_ALL_RECORDS);
  }

  // Measurements arrive by themselves, so a sync only reads the battery.
  const syncBattery = async () => {
    if (connection.hasCharacteristic(BATTERY_LEVEL_UUID)) {
      const battery = await ignoreReplyError(
        connection.read(BATTERY_LEVEL_UUID).then(decodeBatteryLevel),
      );
      if (battery) {
        host.reportBattery({ percent: battery.percent, isCharging: false });
      }
    }
    return { hasRecordedNothing: false, isSleepUnavailable: false };
  };

  return { sync: syncBattery };
};

const readModel = async connection => {
  const model = connection.hasCharacteristic(MODEL_NUMBER_UUID)
    ? await connection
        .read(MODEL_NUMBER_UUID)
        .then(decodeDeviceString)
        .catch(() => '')
    : '';
  const isOximeter =
    connection.hasCharacteristic(CONTINUOUS_UUID) ||
    connection.hasCharacteristic(SPOT_CHECK_UUID);
  return (
    model.slice(0, MAX_MODEL_LENGTH) ||
    (isOximeter ? 'Pulse oximeter' : 'Heart rate monitor')
  );
};

/** @type {RingDriver} */
export const standardDriver = {
  serviceUuids: SERVICE_UUIDS,
  matchesPeripheral: ({ serviceUuids }) =>
    serviceUuids.some(uuid => SERVICE_UUIDS.includes(uuid)),
  supportsConnection: connection =>
    MEASUREMENT_UUIDS.some(uuid => connection.hasCharacteristic(uuid)),
  readModel,
  openSession,
};
