import { Screen } from '../../components/common';

const HomeScreen = () => <Screen variant="tab" title="Home" />;

export default { tab: HomeScreen, screens: {} };
