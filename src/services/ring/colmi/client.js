import { ignoreReplyError } from '../RingError';
import { createSleepLogCollector, createSpo2LogCollector } from './bigDataLogs';
import { openChannel } from './channel';
import {
  createActivityLogCollector,
  createHeartRateLogCollector,
} from './dayLogs';
import { encodeFrame } from './framing';
import { BIG_DATA_TYPE, REAL_TIME_NOT_WORN } from './protocol';
import { decodeReply } from './replies';
import * as requests from './requests';

const HEART_RATE_INTERVAL_MINUTES = 5;
const MEASUREMENT_TIMEOUT_MS = 60_000;
// The first values of a measurement are warm-up values, so only the last one counts.
const MEASUREMENT_VALUE_COUNT = 5;
const SPO2_LOG_PAYLOAD = [0xff];
// Firmware versions answer different forms of the sleep request.
const SLEEP_LOG_PAYLOAD = [0x06, 0x01];
const FALLBACK_SLEEP_LOG_PAYLOAD = [0xff];

const retryOnce = async sendRequest =>
  (await ignoreReplyError(sendRequest())) ?? sendRequest();

// The commands of a Colmi ring. Call one at a time.
export const openColmiClient = async (connection, onNotification) => {
  const channel = await openChannel(connection, onNotification);

  const sendCommand = packet =>
    retryOnce(() => channel.sendCommand(packet, { addPacket: decodeReply }));

  // Returns whether the ring reports both logs as enabled afterwards.
  const enableLogging = async () => {
    await sendCommand(
      requests.encodeWriteHeartRateSettings({
        enabled: true,
        intervalMinutes: HEART_RATE_INTERVAL_MINUTES,
      }),
    );
    await sendCommand(requests.encodeWriteSpo2Settings({ enabled: true }));
    const heartRate = await sendCommand(requests.encodeReadHeartRateSettings());
    const spo2 = await sendCommand(requests.encodeReadSpo2Settings());
    return (
      heartRate.enabled &&
      heartRate.intervalMinutes === HEART_RATE_INTERVAL_MINUTES &&
      spo2.enabled
    );
  };

  const readSleepLog = async today => {
    const sendRequest = payload =>
      channel.sendBigData(
        encodeFrame(BIG_DATA_TYPE.sleep, payload),
        createSleepLogCollector(today),
      );
    return (
      (await ignoreReplyError(sendRequest(SLEEP_LOG_PAYLOAD))) ??
      sendRequest(FALLBACK_SLEEP_LOG_PAYLOAD)
    );
  };

  // Measures "hr" or "spo2" now. Returns null when the ring is not worn or produces no value in time.
  const measureValue = async measuredKind => {
    let values = [];
    const addPacket = packet => {
      const { kind, errorCode, value } = decodeReply(packet);
      if (kind === measuredKind && errorCode === REAL_TIME_NOT_WORN) {
        values = [];
        return values;
      }
      if (kind === measuredKind && value !== null) {
        values.push(value);
      }
      return values.length >= MEASUREMENT_VALUE_COUNT ? values : null;
    };

    await ignoreReplyError(
      channel.sendCommand(
        requests.encodeStartRealTime(measuredKind),
        { addPacket },
        { timeoutMs: MEASUREMENT_TIMEOUT_MS, isDeadline: true },
      ),
    );
    await channel.writeCommand(requests.encodeStopRealTime(measuredKind));
    return values.at(-1) ?? null;
  };

  return {
    enableLogging,
    measureValue,
    readSleepLog,
    // Some firmware never acknowledges the name, and nothing depends on the reply.
    writeClientName: name =>
      channel.writeCommand(requests.encodeClientName(name)),
    setTime: getWallTime =>
      retryOnce(() =>
        channel.sendCommand(requests.encodeSetTime(getWallTime()), {
          addPacket: decodeReply,
        }),
      ),
    readBattery: () => sendCommand(requests.encodeReadBattery()),
    readHeartRateLog: dayStart =>
      retryOnce(() =>
        channel.sendCommand(
          requests.encodeReadHeartRateLog(dayStart),
          createHeartRateLogCollector(),
        ),
      ),
    readActivityLog: daysAgo =>
      retryOnce(() =>
        channel.sendCommand(
          requests.encodeReadActivityLog(daysAgo),
          createActivityLogCollector(),
        ),
      ),
    readSpo2Log: today =>
      retryOnce(() =>
        channel.sendBigData(
          encodeFrame(BIG_DATA_TYPE.spo2, SPO2_LOG_PAYLOAD),
          createSpo2LogCollector(today),
        ),
      ),
  };
};
