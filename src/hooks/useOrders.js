import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  cancelOrder,
  fetchOrder,
  fetchOrders,
  fetchUsablePrescriptions,
} from '../api/orders';
import { useNow } from './useNow';
import { usePagedQuery } from './usePagedQuery';
import { invalidateMoneyQueries } from './usePayment';
import { useServices } from './useServices';

const USABLE_PRESCRIPTIONS_KEY = ['prescriptions', 'usable'];

const getOrderKey = orderId => ['orders', 'detail', orderId];

export const useOrders = () => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: ['orders', 'list'],
    fetchPage: cursor => fetchOrders(http, cursor),
    staleTime: 0,
    meta: { persist: true },
  });
};

export const useOrder = orderId => {
  const { http } = useServices();
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: orderId ? () => fetchOrder(http, orderId) : skipToken,
    staleTime: 0,
    meta: { persist: true },
  });
};

/** Returns a function that refetches everything that depends on an order's state. */
export const useRefreshOrders = () => {
  const { queryClient } = useServices();
  return () => {
    invalidateMoneyQueries(queryClient);
    return queryClient.invalidateQueries({
      queryKey: USABLE_PRESCRIPTIONS_KEY,
    });
  };
};

export const useCancelOrder = orderId => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: () => cancelOrder(http, orderId),
    onSuccess: order => queryClient.setQueryData(getOrderKey(orderId), order),
    // A refusal means that the order has moved on, so it is refetched then too.
    onSettled: useRefreshOrders(),
  });
};

/** Queries the valid prescriptions that have something left. One that expires drops out. */
export const useUsablePrescriptions = options => {
  const { http } = useServices();
  const now = useNow();
  return useQuery({
    queryKey: USABLE_PRESCRIPTIONS_KEY,
    queryFn: () => fetchUsablePrescriptions(http),
    select: useCallback(
      prescriptions =>
        prescriptions.filter(({ expiresAt }) => Date.parse(expiresAt) > now),
      [now],
    ),
    meta: { persist: true },
    ...options,
  });
};

/** Returns a function that finds the `{prescription, item}` from which a drug can be ordered. */
export const useFindPrescribedItem = () => {
  const prescriptions = useUsablePrescriptions().data ?? [];
  return drugId =>
    prescriptions
      .flatMap(prescription =>
        prescription.items.map(item => ({ prescription, item })),
      )
      .find(({ item }) => item.drug.id === drugId && item.remainingQty > 0);
};
