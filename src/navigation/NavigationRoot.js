import { NavigationContainer } from '@react-navigation/native';
import ModalHost from '../components/common/ModalHost';
import { navigationTheme } from '../theme/libraryThemes';
import { navigationRef } from './navigationRef';

/** The modal host is inside the container, so that dialogs and sheets can navigate. */
const NavigationRoot = ({ children, ...containerProps }) => (
  <NavigationContainer
    ref={navigationRef}
    theme={navigationTheme}
    documentTitle={{ enabled: false }}
    {...containerProps}
  >
    <ModalHost>{children}</ModalHost>
  </NavigationContainer>
);

export default NavigationRoot;
