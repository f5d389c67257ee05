import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { abort } from '../../test/fakes/createFakeApi';
import { renderSettled } from '../../test/renderSettled';
import App from '../App';

const SHARED_PATIENT = {
  ownerId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  name: 'Edith Baum',
  timeZone: 'UTC',
  scopes: ['reports'],
  lastReadingAt: null,
  openAlertCount: null,
  acknowledgedAlertCount: null,
};

const launchOnboarding = async setUp => {
  const { api, services } = await createTestServices();
  Object.assign(api.state.profile, { name: null, isOnboarded: false });
  setUp?.(api);
  // The navigators update their state on timers, which would fire outside act().
  jest.useFakeTimers();
  await renderSettled(<App services={services} />);
};

const findPurpose = name => screen.findByRole('radio', { name });

afterEach(() => {
  jest.useRealTimers();
});

test('a newcomer starts with her own health selected', async () => {
  await launchOnboarding();

  expect(await findPurpose(/My own health/)).toBeChecked();
});

test('an invited relative starts with following selected', async () => {
  await launchOnboarding(api => api.state.sharedPatients.push(SHARED_PATIENT));

  expect(await findPurpose(/Following a relative/)).toBeChecked();
});

test('onboarding starts although the shared patients cannot be loaded', async () => {
  await launchOnboarding(api =>
    api.get('/shared-patients', () =>
      abort(500, 'server_error', 'Please try again.'),
    ),
  );

  expect(await findPurpose(/My own health/)).toBeChecked();
});
