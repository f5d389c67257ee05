import { isBatteryLow } from '../../services/ring/lowBattery';
import { ListRow } from '../common';

const describeBattery = battery => {
  if (battery.isCharging) {
    return { icon: 'battery-charging', subtitle: 'Charging' };
  }
  if (isBatteryLow(battery)) {
    return {
      icon: 'battery-alert-variant-outline',
      tone: 'danger',
      subtitle: 'Low. Charge it soon.',
    };
  }
  return { icon: battery.percent > 60 ? 'battery-high' : 'battery-medium' };
};

const BatteryRow = ({ battery }) => (
  <ListRow
    title="Battery"
    value={`${battery.percent}%`}
    {...describeBattery(battery)}
  />
);

export default BatteryRow;
