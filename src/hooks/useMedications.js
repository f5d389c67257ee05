import {
  focusManager,
  skipToken,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import {
  createMedication,
  fetchMedicationDrafts,
  putMedicationState,
  putMedicationSupply,
  updateMedication,
} from '../api/medications';
import {
  getMedicationsQueryOptions,
  MEDICATIONS_KEY,
  scheduleDoseReminders,
} from '../services/doseReminders';
import {
  selectDoseRecordsByKey,
  selectRefusedDoseRecords,
} from '../store/doseRecordsSlice';
import { toLocalDate } from '../utils/dates';
import { buildDosePlan, listDoses, listLowMedications } from '../utils/doses';
import { useNow } from './useNow';
import { useServices } from './useServices';

/** Queries the medicines. `data` is a `DosePlan`, with this phone's unsent records. */
export const useDosePlan = () => {
  const { http } = useServices();
  const query = useQuery(getMedicationsQueryOptions(http));
  const localRecordsByKey = useSelector(selectDoseRecordsByKey);
  const plan = useMemo(
    () => query.data && buildDosePlan(query.data, localRecordsByKey),
    [query.data, localRecordsByKey],
  );
  return { ...query, data: plan };
};

/** Returns today's `doses` and the `lowMedications`; both are empty until the list has loaded. */
export const useMedicationsToday = () => {
  const query = useDosePlan();
  const plan = query.data;
  const now = useNow();
  const today = toLocalDate(now);
  return {
    query,
    now,
    today,
    doses: plan ? listDoses(plan, today, today) : [],
    lowMedications: listLowMedications(plan?.medications ?? [], now),
  };
};

/** Returns this phone's dose records that the server refused. */
export const useRefusedDoseRecords = () =>
  useSelector(selectRefusedDoseRecords, shallowEqual);

/** Stays idle without an `orderId` or a `prescriptionId`. */
export const useMedicationDrafts = ({ orderId, prescriptionId }) => {
  const { http } = useServices();
  return useQuery({
    queryKey: ['medications', 'drafts', orderId ?? prescriptionId],
    queryFn:
      orderId || prescriptionId
        ? () => fetchMedicationDrafts(http, { orderId, prescriptionId })
        : skipToken,
    staleTime: 0,
  });
};

const useMedicationMutation = sendRequest => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: variables => sendRequest(http, variables),
    // The reminders follow the cache, so it changes even if the refetch fails.
    onSuccess: saved =>
      queryClient.setQueryData(
        MEDICATIONS_KEY,
        list =>
          list && {
            ...list,
            items: list.items.some(({ id }) => id === saved.id)
              ? list.items.map(item => (item.id === saved.id ? saved : item))
              : [...list.items, saved],
          },
      ),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: ['medications'] });
      queryClient.invalidateQueries({ queryKey: ['health-summary'] });
    },
  });
};

/** Creates a medicine, or updates the one with `medicationId`. */
export const useSaveMedication = medicationId => {
  // One key per form, so that saving again after a lost response adds no second medicine.
  const [idempotencyKey] = useState(() => createUuid());
  return useMedicationMutation((http, body) =>
    medicationId
      ? updateMedication(http, medicationId, body)
      : createMedication(http, body, idempotencyKey),
  );
};

export const useSetMedicationState = medicationId =>
  useMedicationMutation((http, state) =>
    putMedicationState(http, medicationId, state),
  );

export const useSetMedicationSupply = medicationId =>
  useMedicationMutation((http, body) =>
    putMedicationSupply(http, medicationId, body),
  );

/** Whether reminders arrive on time. It is read again on foreground. */
export const useHasExactAlarmPermission = () => {
  const { notifications } = useServices();
  return useQuery({
    queryKey: ['exactAlarmPermission'],
    queryFn: () => notifications.hasExactAlarmPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
};

/**
 * Reschedules the reminders when the plan or `permission` changes, and on foreground, which
 * covers a new time zone.
 */
export const useDoseReminders = permission => {
  const services = useServices();
  const { data: plan } = useDosePlan();
  useEffect(() => {
    const rescheduleReminders = () =>
      scheduleDoseReminders(services).catch(services.reportError);
    rescheduleReminders();
    return focusManager.subscribe(
      isFocused => isFocused && rescheduleReminders(),
    );
  }, [services, plan, permission]);
};
