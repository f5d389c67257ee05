import HomeScreen from './HomeScreen';

export default { tab: HomeScreen };
