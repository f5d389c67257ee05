import { Screen } from '../../components/common';

const VitalsScreen = () => <Screen variant="tab" title="Vitals" />;

export default { tab: VitalsScreen, screens: {} };
