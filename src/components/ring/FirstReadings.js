import { formatAge } from '../../utils/dates';
import { ListRow, RowGroup } from '../common';
import BatteryRow from './BatteryRow';

const describeAge = reading => `Measured ${formatAge(reading.startAt)}`;

/** What the first sync has brought: the newest values and the battery. */
const FirstReadings = ({ ringState: { latestReadings, battery } }) => {
  const { hr, spo2 } = latestReadings;
  return (
    <RowGroup>
      {hr && (
        <ListRow
          icon="heart"
          tone="heartRate"
          title="Heart rate"
          subtitle={describeAge(hr)}
          value={`${Math.round(hr.value)} bpm`}
        />
      )}
      {spo2 && (
        <ListRow
          icon="water"
          tone="bloodOxygen"
          title="Blood oxygen"
          subtitle={describeAge(spo2)}
          value={`${Math.round(spo2.value)}%`}
        />
      )}
      {battery && <BatteryRow battery={battery} />}
    </RowGroup>
  );
};

export default FirstReadings;
