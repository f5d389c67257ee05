import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchRenewal } from '../api/medications';
import { cartFilled, selectCartLines } from '../store/cartSlice';
import { useOpenRoute } from './useOpenRoute';
import { useServices } from './useServices';

const ROUTES_BY_KIND = {
  ordered: ({ orderId }) => ['OrderStatus', { orderId }],
  consulting: ({ consultationId }) => ['Consultation', { consultationId }],
  consultation: ({ doctorId, complaint }) => [
    'NewConsultation',
    { doctorId, complaint },
  ],
  doctors: () => ['Consult'],
  search: (_, { name }) => ['Pharmacy', { searchText: name }],
};

/** Returns the `renewal` for labelling, and a mutation that asks again and opens the next step. */
export const useRenewal = medication => {
  const { http, queryClient, store } = useServices();
  const openRoute = useOpenRoute();
  const queryKey = ['medications', 'renewal', medication.id];
  const requestRenewal = () => fetchRenewal(http, medication.id);

  const openCheckout = ({ drug, qty }) => {
    const excludedDrugIds = selectCartLines(store.getState())
      .map(line => line.drug.id)
      .filter(drugId => drugId !== drug.id);
    store.dispatch(cartFilled([{ drug, qty }]));
    // Checkout opens on top, so Pay is the next tap and Back leads to the cart.
    openRoute('Cart');
    openRoute('Checkout', { excludedDrugIds });
  };

  const { data: renewal } = useQuery({ queryKey, queryFn: requestRenewal });
  const renewMutation = useMutation({
    mutationFn: requestRenewal,
    onSuccess: current => {
      queryClient.setQueryData(queryKey, current);
      if (current.kind === 'cart') {
        openCheckout(current);
      } else {
        openRoute(...ROUTES_BY_KIND[current.kind](current, medication));
      }
    },
  });
  return { renewal, renewMutation };
};
