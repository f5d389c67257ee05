import { NavigationContainer } from '@react-navigation/native';
import { Portal } from 'react-native-paper';
import { navigationTheme } from '../theme/libraryThemes';
import { navigationRef } from './navigationRef';

/** The portal host is inside the container, so that dialogs and sheets can navigate. */
const NavigationRoot = ({ children, ...containerProps }) => (
  <NavigationContainer
    ref={navigationRef}
    theme={navigationTheme}
    documentTitle={{ enabled: false }}
    {...containerProps}
  >
    <Portal.Host>{children}</Portal.Host>
  </NavigationContainer>
);

export default NavigationRoot;
