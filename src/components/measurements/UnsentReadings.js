import { useMeasurementChanges } from '../../hooks/useMeasurements';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { RowGroup, SectionTitle } from '../common';
import MeasurementRow from './MeasurementRow';

/** The readings that the charts cannot show yet, of one `kind` or of both. */
const UnsentReadings = ({ kind, timeZone }) => {
  const openRoute = useOpenRoute();
  const measurements = useMeasurementChanges()
    .filter(({ status, isDeletion }) => status !== 'sending' && !isDeletion)
    .map(({ measurement }) => measurement)
    .filter(measurement => !kind || measurement.kind === kind);

  if (measurements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>Only on this phone</SectionTitle>
      <RowGroup>
        {measurements.reverse().map(measurement => (
          <MeasurementRow
            key={measurement.id}
            measurement={measurement}
            timeZone={timeZone}
            showsKind={!kind}
            onPress={() => openRoute('EditMeasurement', { measurement })}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default UnsentReadings;
