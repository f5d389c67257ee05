import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findButton } from '../../../test/buttons';
import {
  buildConsultation,
  buildPrescription,
  CONSULTATION_ID,
} from '../../../test/fakes/api/consult';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import ConsultationScreen from './ConsultationScreen';

const PAID_AT = '2026-03-02T09:00:00Z';

// The message list renders again from timers, which would fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
