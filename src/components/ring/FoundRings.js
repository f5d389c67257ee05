import { colors } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, Icon, ListRow, RowGroup } from '../common';

const SIGNAL_LEVELS = [
  { minimumRssi: -65, label: 'Strong signal', icon: 'signal-cellular-3' },
  { minimumRssi: -80, label: 'Good signal', icon: 'signal-cellular-2' },
  { minimumRssi: -Infinity, label: 'Weak signal', icon: 'signal-cellular-1' },
];
const CONNECTED = { label: 'Connected to this phone', icon: 'bluetooth' };

const getSignal = rssi =>
  rssi === null
    ? CONNECTED
    : SIGNAL_LEVELS.find(level => rssi >= level.minimumRssi);

const FoundRings = ({ rings, onSelect }) => (
  <>
    <AppText variant="label" aria-live="polite">
      {formatCount(rings.length, 'ring')} found
    </AppText>
    <RowGroup>
      {rings.map(ring => {
        const signal = getSignal(ring.rssi);
        return (
          <ListRow
            key={ring.bleId}
            icon="circle-double"
            title={ring.name ?? 'Unnamed device'}
            subtitle={signal.label}
            trailing={<Icon name={signal.icon} color={colors.primary} />}
            showChevron
            onPress={() => onSelect(ring)}
          />
        );
      })}
    </RowGroup>
  </>
);

export default FoundRings;
