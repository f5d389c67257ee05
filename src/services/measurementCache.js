import { refreshQueries } from './refreshQueries';

const AFFECTED_QUERY_NAMES = [
  'measurements',
  'trends',
  'reports',
  'alerts',
  'home',
];

export const getMeasurementsKey = kind => ['measurements', kind];

const compareNewestFirst = (first, second) =>
  Date.parse(second.measuredAt) - Date.parse(first.measuredAt);

/** Returns `measurements`, newest first, with the change's reading added, replaced or removed. */
export const applyMeasurementChange = (
  measurements,
  { measurement, isDeletion },
) => {
  const others = measurements.filter(({ id }) => id !== measurement.id);
  return isDeletion
    ? others
    : [measurement, ...others].sort(compareNewestFirst);
};

const applyChangeToPages = (pages, change) =>
  pages.map((page, index) => ({
    ...page,
    // The reading moves to the first page, so that it is listed once.
    items: applyMeasurementChange(page.items, {
      ...change,
      isDeletion: change.isDeletion || index > 0,
    }),
  }));

/** Shows a confirmed `change` in its list at once, then refetches everything that it affects. */
export const cacheMeasurementChange = (queryClient, change) => {
  queryClient.setQueryData(
    getMeasurementsKey(change.measurement.kind),
    data => data && { ...data, pages: applyChangeToPages(data.pages, change) },
  );
  AFFECTED_QUERY_NAMES.forEach(name => refreshQueries(queryClient, [name]));
};
