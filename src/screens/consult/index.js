import { Screen } from '../../components/common';

const ConsultScreen = () => <Screen variant="tab" title="Consult" />;

export default { tab: ConsultScreen, screens: {} };
