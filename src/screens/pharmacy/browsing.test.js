import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildAddress, buildDrug } from '../../../test/fakes/api/pharmacy';
import { renderScreen } from '../../../test/renderScreen';
import { selectCartLines } from '../../store/cartSlice';
import AddressFormScreen from './AddressFormScreen';
import CartScreen from './CartScreen';
import DrugDetailScreen from './DrugDetailScreen';
import PharmacyScreen from './PharmacyScreen';

const aspirin = buildDrug();
const prescription = {
  id: '00000000-0000-4000-8000-0000000000c1',
  doctorName: 'Dr. Ada Okafor',
  expiresAt: '2999-01-01T00:00:00Z',
  items: [{ drug: aspirin, dose: 'One a day', qty: 3, remainingQty: 2 }],
};

const renderWithState = (Component, state, options) =>
  renderScreen(Component, {
    ...options,
    setUp: ({ api }) => Object.assign(api.state, { drugs: [aspirin] }, state),
  });

const listCartLines = ({ store }) =>
  selectCartLines(store.getState()).map(({ drug, qty }) => [drug.id, qty]);

describe('Pharmacy', () => {
  test('typing searches for the whole text and shows a correction as one', async () => {
    const { api, user } = await renderWithState(PharmacyScreen, {});
    api.state.drugSearch = { correctedQuery: 'aspirin' };

    await user.paste(screen.getByLabelText('Search medicines'), ' asprin ');

    expect(
      await screen.findByText(/Showing results for aspirin/),
    ).toBeVisible();
    expect(
      api.findRequests('GET', '/drugs').map(request => request.query.q),
    ).toEqual(['', 'asprin']);
  });

  test('the searchText parameter fills the field and is searched for', async () => {
    const { api } = await renderWithState(
      PharmacyScreen,
      {},
      { params: { searchText: 'Fish oil' } },
    );

    expect(screen.getByLabelText('Search medicines')).toHaveDisplayValue(
      'Fish oil',
    );
    await waitFor(() =>
      expect(api.findRequests('GET', '/drugs').at(-1).query.q).toBe('Fish oil'),
    );
  });

  test('the plus button puts one pack in the cart', async () => {
    const { services, user } = await renderWithState(PharmacyScreen, {});

    await user.press(
      await screen.findByRole('button', { name: 'Add Aspirin 81 mg to cart' }),
    );

    expect(listCartLines(services)).toEqual([[aspirin.id, 1]]);
  });

  test('an expired prescription in the cache is not offered', async () => {
    const expiredPrescription = {
      ...prescription,
      id: aspirin.id,
      doctorName: 'Dr. Luis Moreno',
      expiresAt: '2020-01-01T00:00:00Z',
    };

    await renderWithState(PharmacyScreen, {
      usablePrescriptions: [expiredPrescription, prescription],
    });

    expect(await screen.findAllByText(/^Prescribed by/)).toHaveLength(1);
  });
});

describe('DrugDetail', () => {
  test('the label opens on DailyMed', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { user } = await renderWithState(
      DrugDetailScreen,
      { drugs: [{ ...aspirin, labelSetId: 'abc' }] },
      { params: { drugId: aspirin.id } },
    );

    await user.press(await screen.findByRole('link', { name: /DailyMed/ }));

    expect(openUrl).toHaveBeenCalledWith(
      'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=abc',
    );
  });

  test('a controlled medicine cannot be added', async () => {
    await renderWithState(
      DrugDetailScreen,
      { drugs: [{ ...aspirin, availability: 'controlled' }] },
      { params: { drugId: aspirin.id } },
    );

    expect(await screen.findByText('Not sold online')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add to cart' })).toBeNull();
  });
});

describe('Cart', () => {
  const options = { params: { prescriptionId: prescription.id } };

  test('a prescription fills the cart with what is left of it', async () => {
    const { services } = await renderWithState(
      CartScreen,
      { usablePrescriptions: [prescription] },
      options,
    );

    await waitFor(() =>
      expect(listCartLines(services)).toEqual([[aspirin.id, 2]]),
    );
  });

  test('a prescription with nothing left says so', async () => {
    await renderWithState(CartScreen, {}, options);

    expect(
      await screen.findByText('Nothing left on that prescription'),
    ).toBeVisible();
  });
});

describe('AddressForm', () => {
  test('a blank street is refused beside its field', async () => {
    const { user } = await renderWithState(AddressFormScreen, {});

    await user.press(screen.getByRole('button', { name: 'Save address' }));

    expect(
      await screen.findByText('Enter the house number and street.'),
    ).toBeVisible();
  });

  test('deleting asks first and then leaves the form', async () => {
    const address = buildAddress();
    const { api, hasGoneBack, user } = await renderWithState(
      AddressFormScreen,
      { addresses: [address] },
      { params: { address } },
    );

    await user.press(
      screen.getByRole('button', { name: 'Delete this address' }),
    );
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(api.state.addresses).toEqual([]);
  });
});
