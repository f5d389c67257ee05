import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

/** A stack of `screens`, by route name; the first is the initial route. Screens draw their own headers. */
const StackNavigator = ({ screens }) => {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: isMotionReduced ? 'none' : 'slide_from_right',
      }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });

export default StackNavigator;
