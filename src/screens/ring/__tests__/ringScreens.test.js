import { act, screen } from '@testing-library/react-native';
import { getButton } from '../../../../test/buttons';
import { FAKE_RING_DEVICE } from '../../../../test/fakes/fakeRingService';
import { renderScreen } from '../../../../test/renderScreen';
import RingNotices from '../../../components/ring/RingNotices';
import { RingError } from '../../../services/ring/RingError';
import { ApiError } from '../../../utils/errors';
import DevicesScreen from '../DevicesScreen';
import RingPairingScreen from '../RingPairingScreen';

const renderPaired = (Component, ringState, options) =>
  renderScreen(Component, {
    ...options,
    setUp: ({ services }) =>
      services.ring.setState({
        status: 'synced',
        device: FAKE_RING_DEVICE,
        battery: { percent: 82, isCharging: false },
        lastSyncAt: new Date(Date.now() - 4 * 60_000).toISOString(),
        ...ringState,
      }),
  });

describe('ring pairing', () => {
  const renderPairing = setUp =>
    renderScreen(RingPairingScreen, {
      setUp: ({ services }) => setUp?.(services),
    });

  test('explains Bluetooth before the system asks', async () => {
    const { services } = await renderPairing(({ permissions }) =>
      permissions.setState({ bluetooth: 'denied' }),
    );
    expect(screen.getByText('Your ring uses Bluetooth')).toBeOnTheScreen();
    expect(services.permissions.getState().requests).toEqual([]);
  });

  test('offers Settings when the permission is blocked', async () => {
    const { services, user } = await renderPairing(({ permissions }) =>
      permissions.setState({ bluetooth: 'blocked' }),
    );
    await user.press(getButton('Open Settings'));
    expect(services.permissions.getState().openSettingsCount).toBe(1);
  });

  test('read-aloud includes the steps that solve a problem', async () => {
    const { services, user } = await renderPairing(({ permissions }) =>
      permissions.setState({ bluetooth: 'blocked' }),
    );
    await user.press(getButton('Read aloud'));
    expect(services.speech.getState().spokenTexts[0]).toMatch(
      /Come back\. We’ll start looking for your ring\.$/,
    );
  });

  test('scans again on Retry after finding nothing', async () => {
    const { user } = await renderPairing(({ ring }) =>
      jest.spyOn(ring, 'scan').mockResolvedValueOnce([]),
    );
    expect(
      screen.getByText('Make sure the ring is charged and nearby.'),
    ).toBeOnTheScreen();
    await user.press(getButton('Retry'));
    expect(screen.getByText('1 ring found')).toBeOnTheScreen();
  });

  test.each([
    [new RingError('unsupportedRing', ''), 'This ring isn’t supported'],
    [new RingError('disconnected', ''), 'We couldn’t connect'],
    [
      new ApiError({ code: 'timeout', message: 'This is taking too long.' }),
      'This is taking too long.',
    ],
  ])('names the cause of a failure (%#)', async (error, expectedText) => {
    const { user } = await renderPairing(({ ring }) =>
      jest.spyOn(ring, 'pair').mockRejectedValue(error),
    );
    await user.press(getButton(/R02_4C1A/));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('asks for notifications after the first sync', async () => {
    const { services, user, getOpenedRoute } = await renderPairing(
      ({ notifications }) =>
        notifications.setState({ permission: 'undetermined' }),
    );
    await user.press(getButton(/R02_4C1A/));
    await user.press(await screen.findByRole('button', { name: 'Continue' }));
    await user.press(getButton('Turn on notifications'));
    expect(services.notifications.getState().permission).toBe('granted');
    expect(getOpenedRoute().name).toBe('Home');
  });
});

describe('devices', () => {
  test('shows the battery and the last sync', async () => {
    await renderPaired(DevicesScreen);
    expect(screen.getByText('82%')).toBeOnTheScreen();
    expect(screen.getByText('4 min ago')).toBeOnTheScreen();
  });

  test('syncs on request', async () => {
    const { user } = await renderPaired(DevicesScreen);
    await user.press(getButton('Sync now'));
    expect(screen.getByText('Just now')).toBeOnTheScreen();
  });

  test('unpairs after a confirmation', async () => {
    const { user } = await renderPaired(DevicesScreen);
    await user.press(getButton('Unpair this ring'));
    await user.press(getButton('Unpair'));
    expect(await screen.findByText('No ring paired')).toBeOnTheScreen();
  });

  test('cannot unpair offline', async () => {
    await renderPaired(DevicesScreen, {}, { isOnline: false });
    expect(getButton('Unpair this ring')).toBeDisabled();
  });
});

describe('ring notices', () => {
  test.each([
    [
      { battery: { percent: 12, isCharging: false } },
      /Charge your ring/,
      'Devices',
    ],
    [{ hasRecordedNothing: true }, /recorded nothing/, 'Devices'],
    [{ status: 'bluetoothOff' }, /Bluetooth is off/, 'Devices'],
    [
      { status: 'outOfRange', lastSyncAt: '2026-01-01T00:00:00Z' },
      /can’t reach your ring/,
      'Devices',
    ],
    [{ status: 'needsReconnect' }, /Reconnect your ring/, 'RingPairing'],
  ])('%j shows %s, which opens %s', async (ringState, name, routeName) => {
    const { user, getOpenedRoute } = await renderPaired(RingNotices, ringState);
    await user.press(getButton(name));
    expect(getOpenedRoute().name).toBe(routeName);
  });

  test('a ring that has just left range shows nothing', async () => {
    await renderPaired(RingNotices, { status: 'outOfRange' });
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('refused notifications lead to Settings', async () => {
    const { services, user } = await renderPaired(RingNotices);
    services.notifications.setState({ permission: 'denied' });
    await act(() => services.queryClient.invalidateQueries());
    await user.press(
      await screen.findByRole('button', { name: /Notifications are off/ }),
    );
    expect(services.notifications.getState().openSettingsCount).toBe(1);
  });
});
