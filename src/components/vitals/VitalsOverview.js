import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getPatientQueryOptions } from '../../api/patientPath';
import { getSpokenTrend } from '../../content/trends';
import { useTrend } from '../../hooks/useTrend';
import { useDisplay } from '../../theme';
import { Screen, SegmentedControl } from '../common';
import LatestMeasurements from '../measurements/LatestMeasurements';
import RecentReports from '../reports/RecentReports';
import TrendPanel from './TrendPanel';

const listMeasureOptions = isVeryNarrow => [
  {
    value: 'hr',
    label: isVeryNarrow ? 'Heart' : 'Heart rate',
    accessibilityLabel: 'Heart rate',
  },
  { value: 'spo2', label: 'SpO₂', accessibilityLabel: 'SpO₂, blood oxygen' },
  { value: 'sleep', label: 'Sleep' },
];
const REFRESHED_QUERY_NAMES = ['trends', 'reports', 'measurements'];

/**
 * The Vitals screen of the patient or, with `ownerId`, of a relative. `children` go above the
 * segments, and other props go to `Screen`.
 */
const VitalsOverview = ({
  initialKind = 'hr',
  timeZone,
  ownerId,
  showsReports = true,
  children,
  ...screenProps
}) => {
  const { isVeryNarrow } = useDisplay();
  const queryClient = useQueryClient();
  const [kind, setKind] = useState(initialKind);
  const selection = useTrend({ kind, timeZone, ownerId });
  const trend = selection.query.data;

  const handleRefresh = () =>
    Promise.all(
      REFRESHED_QUERY_NAMES.map(name =>
        queryClient.invalidateQueries({
          queryKey: getPatientQueryOptions([name], ownerId).queryKey,
        }),
      ),
    );

  return (
    <Screen
      readAloudText={
        trend
          ? getSpokenTrend(trend, selection.today)
          : 'This chart hasn’t loaded yet.'
      }
      onRefresh={handleRefresh}
      {...screenProps}
    >
      {children}
      <SegmentedControl
        label="Measure"
        options={listMeasureOptions(isVeryNarrow)}
        value={kind}
        onChange={setKind}
      />
      <TrendPanel selection={selection} isViewer={Boolean(ownerId)} />
      {showsReports && <RecentReports ownerId={ownerId} />}
      <LatestMeasurements timeZone={timeZone} ownerId={ownerId} />
    </Screen>
  );
};

export default VitalsOverview;
