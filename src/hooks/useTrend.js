import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getPatientQueryOptions } from '../api/patientPath';
import { fetchTrend } from '../api/trends';
import { toLocalDate } from '../utils/dates';
import { getPeriod } from '../utils/periods';
import { useNow } from './useNow';
import { useServices } from './useServices';

/**
 * Holds the selected range and period, and queries the trend of `kind` for it.
 * Until another date is chosen, the period follows today in the patient's `timeZone`.
 */
export const useTrend = ({ kind, timeZone, ownerId, initialRange = 'day' }) => {
  const { http } = useServices();
  const [range, setRange] = useState(initialRange);
  const [chosenDate, setChosenDate] = useState(null);
  const today = toLocalDate(useNow(), timeZone);
  const period = getPeriod(range, chosenDate ?? today);

  const query = useQuery({
    ...getPatientQueryOptions(['trends', kind, range, period.from], ownerId),
    queryFn: () =>
      fetchTrend(http, { kind, range, date: period.from }, ownerId),
  });

  const showDate = date =>
    setChosenDate(getPeriod(range, date).to >= today ? null : date);

  return { kind, period, today, query, setRange, showDate };
};
