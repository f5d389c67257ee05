import { AppState } from 'react-native';
import { createFakeBackgroundTasks } from '../../../../dev/fakes/fakeBackgroundTasks';
import { createFakeRingService } from '../../../../test/fakes/fakeRingService';
import { startBackgroundSync } from '../backgroundSync';

let backgroundTasks;
let ring;

const isServiceRunning = () =>
  backgroundTasks.getState().foregroundNotice !== null;

const setAppState = appState => {
  AppState.currentState = appState;
  AppState.addEventListener.mock.lastCall[1](appState);
};

beforeEach(() => {
  backgroundTasks = createFakeBackgroundTasks();
  ring = createFakeRingService();
  startBackgroundSync({ backgroundTasks, ring, reportError: jest.fn() });
  setAppState('active');
});

it('does not run without a paired ring', () => {
  ring.setState({ status: 'unpaired' });
  expect(isServiceRunning()).toBe(false);
});

it('starts when a ring is paired', () => {
  ring.setState({ status: 'connecting' });
  expect(isServiceRunning()).toBe(true);
});

it('keeps running while the ring is out of range', () => {
  ring.setState({ status: 'synced' });
  setAppState('background');
  ring.setState({ status: 'outOfRange' });
  expect(isServiceRunning()).toBe(true);
});

it('stops when the ring is unpaired', () => {
  ring.setState({ status: 'synced' });
  ring.setState({ status: 'unpaired' });
  expect(isServiceRunning()).toBe(false);
});

it('starts after a background launch only once the app is opened', () => {
  setAppState('background');
  ring.setState({ status: 'connecting' });
  expect(isServiceRunning()).toBe(false);

  setAppState('active');
  expect(isServiceRunning()).toBe(true);
});
