import { useMutation, useQuery } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { fetchRenewal } from '../api/medications';
import { cartFilled } from '../store/cartSlice';
import { useOpenRoute } from './useOpenRoute';
import { useServices } from './useServices';

const ROUTES_BY_KIND = {
  ordered: ({ orderId }) => ['OrderStatus', { orderId }],
  cart: () => ['Checkout'],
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
  const { http, queryClient } = useServices();
  const dispatch = useDispatch();
  const openRoute = useOpenRoute();
  const queryKey = ['medications', 'renewal', medication.id];
  const requestRenewal = () => fetchRenewal(http, medication.id);

  const { data: renewal } = useQuery({ queryKey, queryFn: requestRenewal });
  const renewMutation = useMutation({
    mutationFn: requestRenewal,
    onSuccess: current => {
      queryClient.setQueryData(queryKey, current);
      if (current.kind === 'cart') {
        dispatch(cartFilled([{ drug: current.drug, qty: current.qty }]));
        // Checkout opens on top, so Pay is the next tap and Back leads to the cart.
        openRoute('Cart');
      }
      openRoute(...ROUTES_BY_KIND[current.kind](current, medication));
    },
  });
  return { renewal, renewMutation };
};
