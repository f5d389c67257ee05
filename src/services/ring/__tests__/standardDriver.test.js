import { createRingFixture } from '../../../../test/ring/createRingFixture';
import {
  BATTERY_LEVEL_UUID,
  CONTINUOUS_UUID,
  HEART_RATE_UUID,
  MODEL_NUMBER_UUID,
  RECORD_ACCESS_UUID,
  SPOT_CHECK_UUID,
} from '../standard/profiles';

const pairDevice = async (characteristicUuids, values = {}) => {
  const fixture = createRingFixture();
  let central;
  const device = {
    advertisement: {
      bleId: 'ble-band',
      name: 'Band',
      rssi: -60,
      serviceUuids: [],
    },
    characteristicUuids,
    attach: newCentral => {
      central = newCentral;
    },
    read: uuid => Uint8Array.from(values[uuid]),
    write: jest.fn(),
  };
  fixture.bluetooth.setEnvironment({ peripherals: [device] });
  await fixture.pair(device);

  // Sends the values, then lets their minute end.
  const streamMinute = async (uuid, ...packets) => {
    packets.forEach(bytes => central.notify(uuid, Uint8Array.from(bytes)));
    await jest.advanceTimersByTimeAsync(60_000);
  };
  return { ...fixture, device, streamMinute };
};

test('a heart-rate stream becomes one median a minute', async () => {
  const { streamMinute, listUploaded } = await pairDevice([HEART_RATE_UUID]);
  await streamMinute(HEART_RATE_UUID, [0, 44], [0, 44], [0, 84], [0, 82]);
  await streamMinute(HEART_RATE_UUID, [0, 70]);
  expect(listUploaded('hr')).toEqual([
    ['2027-01-10T12:02Z', 82],
    ['2027-01-10T12:03Z', 70],
  ]);
});

test('continuous oximetry gives SpO2 and pulse', async () => {
  const { streamMinute, listUploaded } = await pairDevice([CONTINUOUS_UUID]);
  await streamMinute(CONTINUOUS_UUID, [0, 95, 0, 66, 0]);
  expect(listUploaded().map(([, value]) => value)).toEqual([95, 66]);
});

test.each([
  ['no skin contact', HEART_RATE_UUID, [0b100, 80]],
  ['a truncated value', HEART_RATE_UUID, [0b1, 72]],
  ['an implausible value', HEART_RATE_UUID, [0, 0]],
  ['a displaced sensor', CONTINUOUS_UUID, [0b1000, 85, 0, 80, 0, 0, 0x20, 0]],
  ['NaN', CONTINUOUS_UUID, [0, 0xff, 0x07, 0xff, 0x07]],
])('%s gives no reading', async (name, uuid, bytes) => {
  const { streamMinute, listUploaded } = await pairDevice([uuid]);
  await streamMinute(uuid, bytes);
  expect(listUploaded()).toEqual([]);
});

test('a spot check keeps its own time', async () => {
  const { streamMinute, listUploaded } = await pairDevice([SPOT_CHECK_UUID]);
  await streamMinute(
    SPOT_CHECK_UUID,
    [1, 94, 0, 65, 0, 0xeb, 0x07, 1, 9, 18, 15, 0],
  );
  expect(listUploaded('spo2')).toEqual([['2027-01-09T18:15Z', 94]]);
});

test('a stored spot check without a time is not presented as current', async () => {
  const { streamMinute, listUploaded } = await pairDevice([
    SPOT_CHECK_UUID,
    RECORD_ACCESS_UUID,
  ]);
  await streamMinute(SPOT_CHECK_UUID, [0, 85, 0, 65, 0]);
  await streamMinute(RECORD_ACCESS_UUID, [6, 0, 1, 1]);
  await streamMinute(SPOT_CHECK_UUID, [0, 96, 0, 65, 0]);
  expect(listUploaded('spo2')).toEqual([['2027-01-10T12:04Z', 96]]);
});

test('the model and the battery come from their standard characteristics', async () => {
  const { service } = await pairDevice(
    [HEART_RATE_UUID, MODEL_NUMBER_UUID, BATTERY_LEVEL_UUID],
    {
      [MODEL_NUMBER_UUID]: Buffer.from('Pulsé 2\0'),
      [BATTERY_LEVEL_UUID]: [64],
    },
  );
  expect(service.getState()).toMatchObject({
    device: { model: 'Pulsé 2' },
    battery: { percent: 64 },
  });
});
