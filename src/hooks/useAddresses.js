import { useMutation, useQuery } from '@tanstack/react-query';
import { deleteAddress, fetchAddresses, saveAddress } from '../api/addresses';
import { useServices } from './useServices';

const ADDRESSES_KEY = ['addresses'];

export const useAddresses = () => {
  const { http } = useServices();
  return useQuery({
    queryKey: ADDRESSES_KEY,
    queryFn: () => fetchAddresses(http),
    meta: { persist: true },
  });
};

const useAddressMutation = sendRequest => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: variables => sendRequest(http, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ADDRESSES_KEY }),
  });
};

export const useSaveAddress = () => useAddressMutation(saveAddress);

export const useDeleteAddress = () => useAddressMutation(deleteAddress);
