import { Screen } from '../../components/common';

const CareScreen = () => <Screen variant="tab" title="Care" />;

export default { tab: CareScreen, screens: {} };
