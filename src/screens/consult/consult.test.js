import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findButton } from '../../../test/buttons';
import {
  buildConsultation,
  buildPrescription,
  CONSULTATION_ID,
  DOCTOR,
} from '../../../test/fakes/api/consult';
import { buildPayment } from '../../../test/fakes/api/payments';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { restartScreen } from '../../../test/restartScreen';
import { draftUpdated } from '../../store/outboxSlice';
import ConsultationScreen from './ConsultationScreen';
import ConsultScreen from './ConsultScreen';
import NewConsultationScreen from './NewConsultationScreen';

const COMPLAINT_LABEL = 'What do you need help with?';
const OTHER_ID = '00000000-0000-4000-8000-0000000000c2';
const PAID_AT = '2026-03-02T09:00:00Z';

// The message list renders again from timers, which would fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the Consult tab', () => {
  const profile = { conditions: ['High blood pressure'] };

  test('starts on the area of the patient’s condition', async () => {
    const { getOpenedRoute, user } = await renderScreen(ConsultScreen, {
      profile,
    });

    await user.press(await findButton(/Dr. Ada Okafor/));

    expect(screen.getByRole('radio', { name: 'Blood pressure' })).toBeChecked();
    expect(getOpenedRoute()).toEqual({
      name: 'NewConsultation',
      params: { doctorId: DOCTOR.id },
    });
  });

  test('in large mode the area is chosen in a sheet', async () => {
    const { user } = await renderScreen(ConsultScreen, {
      profile,
      displayMode: 'large',
    });

    await user.press(await findButton(/Change subject/));
    await user.press(await screen.findByRole('radio', { name: 'Heart' }));

    expect(await screen.findByText('Heart doctors')).toBeVisible();
  });

  test('offline, a consultation cannot be started and the banner says so', async () => {
    const { setOnline } = await renderScreen(ConsultScreen, { profile });
    await findButton(/Dr. Ada Okafor/);

    await setOnline(false);

    expect(await findButton(/Dr. Ada Okafor/)).toBeDisabled();
    expect(screen.getByText(/You can start a consultation when/)).toBeVisible();
  });
});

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

describe('a consultation', () => {
  const renderConsultation = async fields => {
    const context = await renderScreen(ConsultationScreen, {
      params: { consultationId: CONSULTATION_ID },
      setUp: ({ api }) => {
        api.state.consultation = buildConsultation({
          paidAt: PAID_AT,
          ...fields,
        });
      },
    });
    fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 700 } },
    });
    return context;
  };
  const renderPrescription = prescription =>
    renderConsultation({
      state: 'closed',
      closedAt: PAID_AT,
      prescriptions: [prescription],
    });

  afterEach(() => act(() => focusManager.setFocused(undefined)));

  test('a prescribed medicine can be added to my medicines', async () => {
    const prescription = buildPrescription();
    const { getOpenedRoute, user } = await renderPrescription(prescription);

    await user.press(await findButton('Add to my medicines: Amlodipine 5 mg'));

    expect(getOpenedRoute()).toEqual({
      name: 'MedicationForm',
      params: {
        prescriptionId: prescription.id,
        drugId: prescription.items[0].drugId,
      },
    });
  });

  test.each([
    ['Expired', { expiresAt: '2020-01-01T00:00:00Z' }],
    ['Withdrawn', { status: 'revoked' }],
    // The fake API lists no usable prescription.
    ['Ordered', {}],
  ])('a prescription marked %s cannot be ordered', async (label, fields) => {
    await renderPrescription(buildPrescription(fields));

    expect(await screen.findByText(label)).toBeVisible();
    expect(
      screen.queryByRole('button', { name: 'Order these medicines' }),
    ).toBeNull();
  });

  test('read-aloud says the medicine and its dose', async () => {
    const { adapters, user } = await renderPrescription(buildPrescription());
    const speak = jest.spyOn(adapters.speech, 'speak');

    await user.press(await findButton('Read aloud'));

    expect(speak).toHaveBeenCalledWith(
      'Finished. Prescription. Amlodipine 5 mg: One tablet each morning.',
    );
  });

  test('a prescription is shown while the consultation is still active', async () => {
    await renderConsultation({
      state: 'active',
      prescriptions: [buildPrescription()],
    });

    expect(await screen.findByText('One tablet each morning')).toBeVisible();
  });

  test('a withdrawal is repeated at the end of an active thread', async () => {
    await renderConsultation({
      state: 'active',
      prescriptions: [buildPrescription({ status: 'revoked' })],
    });

    expect(
      await screen.findByText('A prescription above was withdrawn.'),
    ).toBeVisible();
  });

  test('text typed before the doctor closed can go to the health manager', async () => {
    const { api, services, user } = await renderConsultation({
      state: 'active',
    });
    fireEvent.changeText(screen.getByLabelText('Message'), 'A dry cough');
    Object.assign(api.state.consultation, {
      state: 'closed',
      closedAt: PAID_AT,
    });
    await act(() => services.queryClient.invalidateQueries());

    await user.press(await findButton('Send to my health manager'));

    await waitFor(() =>
      expect(api.state.managerMessages).toMatchObject([
        { text: 'A dry cough' },
      ]),
    );
  });

  test('a cancellation refused after the doctor’s reply shows the reason', async () => {
    const { api, user } = await renderConsultation({
      state: 'waiting',
      refundDueAt: PAID_AT,
    });
    api.post('/consultations/<consultationId>/cancel', () => {
      api.state.consultation.state = 'active';
      abort(409, 'consultation_active', 'The doctor has already replied.');
    });

    await user.press(await findButton('Cancel and get a refund'));
    await user.press(await findButton('Cancel and refund'));

    await findButton('End consultation');
    expect(
      screen.getByText('The doctor has already replied.'),
    ).toBeOnTheScreen();
  });

  test('a reply stays unread until the app is in the foreground', async () => {
    focusManager.setFocused(false);
    const { api } = await renderConsultation({
      state: 'active',
      hasUnread: true,
    });
    expect(api.state.consultation.hasUnread).toBe(true);

    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(api.state.consultation.hasUnread).toBe(false));
  });
});
