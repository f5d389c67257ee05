import { areas, stackScreens } from './areas';
import StackNavigator from './StackNavigator';
import Tabs from './Tabs';
import { useNotificationRouting } from './useNotificationRouting';

const screens = { Tabs, ...stackScreens };

const MainNavigator = () => {
  useNotificationRouting();
  return (
    <>
      <StackNavigator screens={screens} />
      {Object.entries(areas).map(
        ([name, { Effects }]) => Effects && <Effects key={name} />,
      )}
    </>
  );
};

export default MainNavigator;
