import { RingError } from '../RingError';
import { decodeReply } from './replies';
import {
  BIG_DATA_NOTIFY_UUID,
  BIG_DATA_WRITE_UUID,
  COMMAND,
  COMMAND_NOTIFY_UUID,
  COMMAND_WRITE_UUID,
} from './protocol';

/** @import {BluetoothConnection} from '../bluetoothTransport' */

const REPLY_TIMEOUT_MS = 5000;

const decodeValidReply = packet => {
  try {
    return decodeReply(packet);
  } catch {
    return null;
  }
};

/**
 * Pairs requests with their replies. Replies carry no request id, so the caller must
 * await each request before the next. Every request has its own collector, so nothing
 * from a failed reply reaches a later one.
 *
 * @param {BluetoothConnection} connection An open connection to a Colmi ring.
 * @param {(notification: object) => void} onNotification Receives unsolicited packets, decoded.
 * @returns {Promise<object>} `sendCommand`, `sendBigData` and `writeCommand`.
 */
export const openChannel = async (connection, onNotification) => {
  let pending = null;

  const handleCommandPacket = packet => {
    const reply = decodeValidReply(packet);
    // A corrupt packet counts as lost: its request fails as incomplete or times out.
    if (reply === null) {
      return;
    }
    if (packet[0] === COMMAND.notification) {
      onNotification(reply);
    } else if (pending?.writeUuid !== COMMAND_WRITE_UUID) {
      return;
    } else if (packet[0] === pending.command) {
      pending.addPacket(packet);
    } else if (
      reply.type === 'commandError' &&
      reply.command === pending.command
    ) {
      pending.fail(
        new RingError(
          'commandRefused',
          `Ring refused command ${reply.command}`,
        ),
      );
    }
  };

  const handleBigDataFragment = fragment => {
    if (pending?.writeUuid === BIG_DATA_WRITE_UUID) {
      pending.addPacket(fragment);
    }
  };

  // `timeoutMs` is an inactivity timeout unless `isDeadline` makes it a total limit.
  const sendRequest = (writeUuid, bytes, collector, options = {}) => {
    const { timeoutMs = REPLY_TIMEOUT_MS, isDeadline = false } = options;
    let timer;
    const reply = new Promise((resolve, reject) => {
      const restartTimer = () => {
        clearTimeout(timer);
        timer = setTimeout(() => {
          const message = `No reply to command ${bytes[0]} within ${timeoutMs} ms`;
          reject(new RingError('timeout', message));
        }, timeoutMs);
      };

      const addPacket = packet => {
        if (!isDeadline) {
          restartTimer();
        }
        try {
          const result = collector.addPacket(packet);
          if (result !== null) {
            resolve(result);
          }
        } catch (error) {
          reject(error);
        }
      };

      pending = { writeUuid, command: bytes[0], addPacket, fail: reject };
      restartTimer();
      connection.write(writeUuid, bytes).catch(reject);
    });
    return reply.finally(() => {
      clearTimeout(timer);
      pending = null;
    });
  };

  const sendBigData = async (frame, collector) => {
    if (!connection.hasCharacteristic(BIG_DATA_WRITE_UUID)) {
      throw new RingError('commandRefused', 'Ring has no big-data service');
    }
    return sendRequest(BIG_DATA_WRITE_UUID, frame, collector);
  };

  connection.onDisconnect(() =>
    pending?.fail(
      new RingError('disconnected', 'Ring disconnected during a request'),
    ),
  );
  await connection.subscribe({
    [COMMAND_NOTIFY_UUID]: handleCommandPacket,
    ...(connection.hasCharacteristic(BIG_DATA_NOTIFY_UUID) && {
      [BIG_DATA_NOTIFY_UUID]: handleBigDataFragment,
    }),
  });

  return {
    sendBigData,
    sendCommand: (packet, collector, options) =>
      sendRequest(COMMAND_WRITE_UUID, packet, collector, options),
    writeCommand: packet => connection.write(COMMAND_WRITE_UUID, packet),
  };
};
