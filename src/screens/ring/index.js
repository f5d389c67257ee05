import { LOW_BATTERY_NOTIFICATION } from '../../services/ring/lowBattery';
import DevicesScreen from './DevicesScreen';
import RingPairingScreen from './RingPairingScreen';

export default {
  screens: { RingPairing: RingPairingScreen, Devices: DevicesScreen },
  notificationTargets: {
    [LOW_BATTERY_NOTIFICATION.data.kind]: () => ({ name: 'Devices' }),
  },
};
