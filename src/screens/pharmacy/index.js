import { Screen } from '../../components/common';

const PharmacyScreen = () => <Screen variant="tab" title="Pharmacy" />;

export default { tab: PharmacyScreen, screens: {} };
