// Decoders of the logs that are requested one day at a time, in 16-byte packets.
import { DAY_MS, MINUTE_MS } from '../../../utils/timeUnits';
import { createByteReader } from '../byteReader';
import { RingError } from '../RingError';
import { getDayStart } from '../wallTime';
import { validatePacket } from './framing';
import { ACTIVITY_HEADER, COMMAND, NO_DATA } from './protocol';

/** @import {ReplyCollector} from './framing' */

/**
 * @typedef {object} HeartRateLog
 * @property {number | null} dayStart Wall time of the log's midnight; null without data.
 * @property {number | null} slotMinutes Slot length; null without data.
 * @property {{wallTime: number, bpm: number}[]} samples Non-empty slots, oldest first.
 *
 * @typedef {{wallTime: number, steps: number, distanceMeters: number}} ActivityRow
 */

const ACTIVITY_INDEX_MINUTES = 15;

export const decodeBcd = byte => Math.floor(byte / 16) * 10 + (byte % 16);

/**
 * Collects a header packet and the numbered packets that follow it. A missing packet is
 * reported when the last one arrives, so that a retry does not overlap this reply.
 *
 * @template Result
 * @param {object} layout The log's packet layout and decoder.
 * @returns {ReplyCollector<Result>} The collector.
 */
const createSequenceCollector = layout => {
  let header = null;
  let packets = [];

  const addPacket = packet => {
    if (packet[0] !== layout.command) {
      return null;
    }
    validatePacket(packet);
    if (packet[1] === NO_DATA) {
      return layout.emptyLog;
    }
    if (packet[1] === layout.headerMarker) {
      header = packet;
      packets = [];
      return layout.getPacketCount(header) > 0 ? null : layout.emptyLog;
    }
    if (header === null) {
      return null;
    }
    packets.push(packet);
    const packetCount = layout.getPacketCount(header);
    if (layout.getPacketIndex(packet) < packetCount - 1) {
      return null;
    }
    if (packets.some((item, index) => layout.getPacketIndex(item) !== index)) {
      throw new RingError(
        'incomplete',
        `Reply to command ${layout.command} has ${packets.length} of ${packetCount} packets`,
      );
    }
    return layout.decodeLog(header, packets);
  };

  return { addPacket };
};

const decodeHeartRateLog = (header, [firstPacket, ...laterPackets]) => {
  const slotMinutes = header[3];
  if (slotMinutes === 0) {
    throw new RingError('length', 'Heart-rate log has a slot length of 0');
  }
  const reader = createByteReader(firstPacket.subarray(2));
  // The timestamp can carry a time of day, but slot 0 is always midnight.
  const dayStart = getDayStart(reader.readUint32() * 1000);
  const slots = [
    ...reader.readBytes(9),
    ...laterPackets.flatMap(packet => [...packet.subarray(2, 15)]),
  ];
  const samples = slots
    .map((bpm, slotIndex) => ({
      wallTime: dayStart + slotIndex * slotMinutes * MINUTE_MS,
      bpm,
    }))
    .filter(({ wallTime, bpm }) => bpm > 0 && wallTime < dayStart + DAY_MS);
  return { dayStart, slotMinutes, samples };
};

const decodeActivityRow = packet => {
  const [year, month, day] = [...packet.subarray(1, 4)].map(decodeBcd);
  const minuteOfDay = packet[4] * ACTIVITY_INDEX_MINUTES;
  const reader = createByteReader(packet.subarray(9));
  return {
    wallTime: Date.UTC(2000 + year, month - 1, day, 0, minuteOfDay),
    steps: reader.readUint16(),
    distanceMeters: reader.readUint16(),
  };
};

/** @returns {ReplyCollector<HeartRateLog>} A collector for one day of heart rate. */
export const createHeartRateLogCollector = () =>
  createSequenceCollector({
    command: COMMAND.heartRateLog,
    headerMarker: 0,
    emptyLog: { dayStart: null, slotMinutes: null, samples: [] },
    // The header counts itself, and is packet 0.
    getPacketCount: header => header[2] - 1,
    getPacketIndex: packet => packet[1] - 1,
    decodeLog: decodeHeartRateLog,
  });

/** @returns {ReplyCollector<ActivityRow[]>} A collector for one day of hourly steps. */
export const createActivityLogCollector = () =>
  createSequenceCollector({
    command: COMMAND.activityLog,
    headerMarker: ACTIVITY_HEADER,
    emptyLog: [],
    getPacketCount: header => header[2],
    getPacketIndex: packet => packet[5],
    decodeLog: (header, packets) => packets.map(decodeActivityRow),
  });
