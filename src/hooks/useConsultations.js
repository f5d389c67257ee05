import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  cancelConsultation,
  closeConsultation,
  createConsultation,
  fetchConsultation,
  fetchConsultations,
  markConsultationRead,
} from '../api/consultations';
import { useIsOnline } from './useIsOnline';
import { useIsScreenVisible } from './useIsScreenVisible';
import { usePagedQuery } from './usePagedQuery';
import { invalidateMoneyQueries } from './usePayment';
import { useServices } from './useServices';
import { useSocketEvent } from './useSocketEvent';

const LIST_KEY = ['consultations', 'list'];
const getDetailKey = consultationId => [
  'consultations',
  'detail',
  consultationId,
];

/** Ongoing consultations are unpaid, waiting or active. */
export const useConsultations = ({ isOngoing }) => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: [...LIST_KEY, isOngoing ? 'ongoing' : 'past'],
    fetchPage: cursor => fetchConsultations(http, { isOngoing, cursor }),
    meta: { persist: true },
  });
};

/** The consultations that need attention: the ongoing ones, and past ones with something unread. */
export const useCurrentConsultations = () => {
  const ongoingQuery = useConsultations({ isOngoing: true });
  const pastQuery = useConsultations({ isOngoing: false });
  const ongoing = ongoingQuery.data ?? [];
  const unread = (pastQuery.data ?? []).filter(
    item => item.hasUnread && !ongoing.some(({ id }) => id === item.id),
  );
  return {
    consultations: [...unread, ...ongoing],
    refetch: () => Promise.all([ongoingQuery.refetch(), pastQuery.refetch()]),
  };
};

export const useUnreadConsultationCount = () =>
  useCurrentConsultations().consultations.filter(item => item.hasUnread).length;

export const useConsultation = consultationId => {
  const { http } = useServices();
  return useQuery({
    queryKey: getDetailKey(consultationId),
    queryFn: () => fetchConsultation(http, consultationId),
    staleTime: 0,
    meta: { persist: true },
  });
};

/** Returns `(body, idempotencyKey) => Promise<Consultation>`. */
export const useCreateConsultation = () => {
  const { http, queryClient } = useServices();
  return async (body, idempotencyKey) => {
    const consultation = await createConsultation(
      http,
      body,
      idempotencyKey,
    ).finally(() => {
      queryClient.invalidateQueries({ queryKey: LIST_KEY });
    });
    queryClient.setQueryData(getDetailKey(consultation.id), consultation);
    return consultation;
  };
};

/**
 * Returns a function that cancels, in the background, the unpaid consultations other than
 * `consultation` whose complaint is among `complaints`. After a failure they stay unpaid.
 */
export const useCancelUnpaidDuplicates = () => {
  const { http, queryClient, reportError } = useServices();
  const cancelDuplicates = async (consultation, complaints) => {
    const { items } = await fetchConsultations(http, { isOngoing: true });
    const duplicates = items.filter(
      ({ id, state, complaint }) =>
        id !== consultation.id &&
        state === 'unpaid' &&
        complaints.some(sent => sent.trim() === complaint.trim()),
    );
    await Promise.all(duplicates.map(({ id }) => cancelConsultation(http, id)));
    await queryClient.invalidateQueries({ queryKey: LIST_KEY });
  };
  return (consultation, complaints) => {
    if (complaints.length > 0) {
      cancelDuplicates(consultation, complaints).catch(reportError);
    }
  };
};

const useConsultationAction = (request, consultationId) => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: () => request(http, consultationId),
    onSuccess: consultation =>
      queryClient.setQueryData(getDetailKey(consultationId), consultation),
    onSettled: () => invalidateMoneyQueries(queryClient),
  });
};

export const useCancelConsultation = consultationId =>
  useConsultationAction(cancelConsultation, consultationId);

export const useCloseConsultation = consultationId =>
  useConsultationAction(closeConsultation, consultationId);

/** Marks the consultation read while it is really on screen, which stops the reminder SMS. */
export const useMarkRead = ({ id, hasUnread, lastReplyAt }) => {
  const { http, queryClient, reportError } = useServices();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const shouldMark = hasUnread && isVisible && isOnline;

  useEffect(() => {
    if (shouldMark) {
      markConsultationRead(http, id)
        .then(() =>
          queryClient.invalidateQueries({ queryKey: ['consultations'] }),
        )
        .catch(reportError);
    }
  }, [shouldMark, lastReplyAt, id, http, queryClient, reportError]);
};

/** Refetches what a reply, a prescription or a refund changes. */
export const useConsultationUpdates = () => {
  const { queryClient } = useServices();
  useSocketEvent('consultation:changed', () => {
    invalidateMoneyQueries(queryClient);
    queryClient.invalidateQueries({ queryKey: ['prescriptions'] });
  });
};
