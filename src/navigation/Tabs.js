import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { tabs } from './areas';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar tabs={tabs} {...props} />;

const Tabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {tabs.map(({ name, area }) => (
      <Tab.Screen key={name} name={name} component={area.tab} />
    ))}
  </Tab.Navigator>
);

export default Tabs;
