import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findButton } from '../../../test/buttons';
import {
  buildConsultation,
  CONSULTATION_ID,
  DOCTOR,
} from '../../../test/fakes/api/consult';
import { buildPayment } from '../../../test/fakes/api/payments';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { restartScreen } from '../../../test/restartScreen';
import { draftUpdated } from '../../store/outboxSlice';
import NewConsultationScreen from './NewConsultationScreen';

const COMPLAINT_LABEL = 'What do you need help with?';
const OTHER_ID = '00000000-0000-4000-8000-0000000000c2';
const PAID_AT = '2026-03-02T09:00:00Z';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a new consultation', () => {
  const payFromForm = async ({
    complaint = 'Refill, please',
    ...state
  } = {}) => {
    const context = await renderScreen(NewConsultationScreen, {
      params: { doctorId: DOCTOR.id, complaint },
      setUp: ({ api }) => Object.assign(api.state, state),
    });
    await context.user.press(await findButton('Pay $17.00'));
    return context;
  };

  test('a filled-in form needs only Pay', async () => {
    const { api, getOpenedRoute } = await payFromForm();

    await waitFor(() => expect(getOpenedRoute()?.name).toBe('Consultation'));
    expect(api.findRequests('POST', '/consultations')[0].body).toEqual({
      doctorId: DOCTOR.id,
      complaint: 'Refill, please',
      recordIds: [],
      includeHealthSummary: true,
    });
  });

  test('a blank complaint is not sent', async () => {
    const { api } = await payFromForm({ complaint: '  ' });

    expect(
      await screen.findByText('Please tell the doctor what you need.'),
    ).toBeVisible();
    expect(api.findRequests('POST', '/consultations')).toEqual([]);
  });

  test.each([
    ['emergency advice', { emergencyAdvice: 'Call 911 now.' }],
    ['a changed fee', { fee: 2500 }],
  ])('%s is shown before any payment', async (_, fields) => {
    const { api, getOpenedRoute } = await payFromForm({
      consultation: buildConsultation(fields),
    });

    await waitFor(() => expect(getOpenedRoute()?.name).toBe('Consultation'));
    expect(api.findRequests('POST', '/payments')).toEqual([]);
  });

  test('an open consultation with the same doctor is offered first', async () => {
    const { getOpenedRoute, user } = await renderScreen(NewConsultationScreen, {
      params: { doctorId: DOCTOR.id },
      setUp: ({ api }) =>
        api.state.consultations.push(
          buildConsultation({ state: 'waiting', paidAt: PAID_AT }),
        ),
    });

    await user.press(await findButton(/^Go to it/));

    expect(getOpenedRoute().params).toEqual({
      consultationId: CONSULTATION_ID,
    });
  });

  const options = { params: { doctorId: DOCTOR.id } };
  const typeComplaint = async text =>
    fireEvent.changeText(await screen.findByLabelText(COMPLAINT_LABEL), text);

  test('the complaint survives a restart', async () => {
    const context = await renderScreen(NewConsultationScreen, options);
    await typeComplaint('My ankles');

    await restartScreen(context, NewConsultationScreen, options);

    expect(await screen.findByLabelText(COMPLAINT_LABEL)).toHaveDisplayValue(
      'My ankles',
    );
  });

  test('a paid complaint is not offered again', async () => {
    const context = await renderScreen(NewConsultationScreen, options);
    await typeComplaint('My ankles');
    await context.user.press(await findButton('Pay $17.00'));
    await waitFor(() =>
      expect(context.getOpenedRoute()?.name).toBe('Consultation'),
    );

    await restartScreen(context, NewConsultationScreen, options);

    expect(await screen.findByLabelText(COMPLAINT_LABEL)).toHaveDisplayValue(
      '',
    );
  });

  test('a restored draft drops a record that was deleted', async () => {
    const changes = {
      values: { complaint: 'My ankles', recordIds: [OTHER_ID] },
    };
    await renderScreen(NewConsultationScreen, {
      ...options,
      setUp: ({ services }) =>
        services.store.dispatch(
          draftUpdated({ key: 'newConsultation:', changes }),
        ),
    });

    expect(await screen.findByLabelText(COMPLAINT_LABEL)).toHaveDisplayValue(
      'My ankles',
    );
    expect(await screen.findByText('Optional, up to 10')).toBeVisible();
  });

  test('an edit after a lost response cancels the first, unpaid consultation', async () => {
    const { api, user } = await renderScreen(NewConsultationScreen, options);
    const firstConsultation = buildConsultation({
      id: OTHER_ID,
      complaint: 'My ankles',
    });
    api.post('/consultations', () => {
      api.state.consultations.push(firstConsultation);
      abort(504, 'timeout', 'Please try again.');
    });
    api.post('/consultations/<consultationId>/cancel', () => firstConsultation);
    await typeComplaint('My ankles');
    await user.press(await findButton('Pay $17.00'));
    await screen.findByText(/We couldn’t confirm/);

    api.post('/consultations', () => api.state.consultation);
    await typeComplaint('My ankles are swollen.');
    await user.press(await findButton('Pay $17.00'));

    await waitFor(() =>
      expect(
        api.findRequests('POST', `/consultations/${OTHER_ID}/cancel`),
      ).toHaveLength(1),
    );
  });

  test('stored keys that return a cancelled consultation are replaced', async () => {
    const { api, getOpenedRoute, user } = await renderScreen(
      NewConsultationScreen,
      options,
    );
    let firstKey;
    api.post('/consultations', ({ headers }) => {
      firstKey ??= headers['Idempotency-Key'];
      return headers['Idempotency-Key'] === firstKey
        ? buildConsultation({ id: OTHER_ID, state: 'cancelled' })
        : api.state.consultation;
    });
    await typeComplaint('My ankles');

    await user.press(await findButton('Pay $17.00'));

    await waitFor(() => expect(getOpenedRoute()?.name).toBe('Consultation'));
    expect(api.findRequests('POST', '/payments')).toMatchObject([
      { body: { consultationId: CONSULTATION_ID } },
    ]);
  });

  test('a declined payment opens the saved request', async () => {
    const { getOpenedRoute } = await payFromForm({
      payment: buildPayment({ state: 'declined' }),
    });

    await waitFor(() =>
      expect(getOpenedRoute()?.params).toEqual({
        consultationId: CONSULTATION_ID,
        paymentState: 'declined',
      }),
    );
  });
});
