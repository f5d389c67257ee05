import {
  formatMeasurement,
  MEASUREMENT_KINDS,
  MEASURES,
} from '../../content/measures';
import { useMeasurements } from '../../hooks/useMeasurements';
import { useNow } from '../../hooks/useNow';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useDisplay } from '../../theme';
import { formatAge } from '../../utils/dates';
import { ListRow, RowGroup, SectionTitle } from '../common';
import UnsentPill from './UnsentPill';

const getEmptySubtitle = query => {
  if (query.data) {
    return 'No readings yet';
  }
  if (query.isPaused) {
    return 'Needs a connection';
  }
  return query.isError ? 'Couldn’t be loaded' : 'Loading…';
};

const LatestMeasurementRow = ({ kind, timeZone, ownerId }) => {
  const openRoute = useOpenRoute();
  const separator = useDisplay().isNarrow ? '\n' : ' · ';
  const now = useNow();
  const query = useMeasurements(kind, ownerId);
  const latest = query.data?.[0];
  const { title, icon, tone } = MEASURES[kind];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={
        latest
          ? `${formatMeasurement(latest)}${separator}${formatAge(latest.measuredAt, timeZone, now)}`
          : getEmptySubtitle(query)
      }
      onPress={() => openRoute('MeasurementTrend', { kind, ownerId })}
    >
      <UnsentPill measurementId={latest?.id} />
    </ListRow>
  );
};

const LatestMeasurements = ({ timeZone, ownerId }) => (
  <>
    <SectionTitle>Measured at home</SectionTitle>
    <RowGroup>
      {MEASUREMENT_KINDS.map(kind => (
        <LatestMeasurementRow
          key={kind}
          kind={kind}
          timeZone={timeZone}
          ownerId={ownerId}
        />
      ))}
    </RowGroup>
  </>
);

export default LatestMeasurements;
