import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { previewCheckout } from '../api/orders';
import { cartFilled } from '../store/cartSlice';
import { useUsablePrescriptions } from './useOrders';
import { useServices } from './useServices';

/**
 * Adds the server's view to the cart `lines`: current prices, blocks and the prescription.
 * Until that arrives, and offline, the lines keep the prices that the patient saw.
 */
export const usePricedCart = lines => {
  const { http } = useServices();
  const items = lines.map(({ drug, qty }) => ({
    drugId: drug.id,
    qty,
    seenPrice: drug.price,
  }));
  const previewQuery = useQuery({
    queryKey: ['checkoutPreview', items],
    queryFn: items.length > 0 ? () => previewCheckout(http, items) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
  const preview = previewQuery.data;

  const pricedLines = lines.map(line => {
    const previewLine = preview?.items.find(
      item => item.drug.id === line.drug.id,
    );
    const isCurrent = previewLine?.qty === line.qty;
    return {
      ...line,
      ...previewLine,
      qty: line.qty,
      block: isCurrent
        ? preview.blocks.find(block => block.drugId === line.drug.id)
        : undefined,
    };
  });

  return {
    previewQuery,
    lines: pricedLines,
    subtotal: pricedLines.reduce(
      (sum, { drug, qty }) => sum + (drug.price ?? 0) * qty,
      0,
    ),
    prescription: preview?.prescription,
    allergyMatches: preview?.allergyMatches ?? [],
    sharedIngredients: preview?.sharedIngredients ?? [],
    isChecked: Boolean(preview) && !previewQuery.isPlaceholderData,
  };
};

/**
 * Puts what is left of the prescription into the cart, once. Returns the query while it is
 * still needed, and `isUnusable` when the prescription has expired or has nothing left.
 */
export const useFillFromPrescription = prescriptionId => {
  const dispatch = useDispatch();
  const [filled, setFilled] = useState({});
  const isPending =
    Boolean(prescriptionId) && filled.prescriptionId !== prescriptionId;
  const query = useUsablePrescriptions({ enabled: isPending, staleTime: 0 });
  const isSettled = query.isSuccess && !query.isFetching;
  const prescription = query.data?.find(({ id }) => id === prescriptionId);
  // Offline, the cache can confirm a prescription, but cannot rule one out.
  const canFill =
    isPending && isSettled && (Boolean(prescription) || !query.isPaused);

  useEffect(() => {
    if (canFill) {
      const items =
        prescription?.items.filter(item => item.remainingQty > 0) ?? [];
      dispatch(
        cartFilled(
          items.map(item => ({ drug: item.drug, qty: item.remainingQty })),
        ),
      );
      setFilled({ prescriptionId, isUnusable: !prescription });
    }
  }, [canFill, dispatch, prescription, prescriptionId]);

  return {
    pendingQuery: isPending ? { ...query, data: undefined } : undefined,
    isUnusable: Boolean(filled.isUnusable),
  };
};
