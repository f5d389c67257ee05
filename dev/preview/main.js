import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createServices } from '../../src/services/createServices';
import { displayModeChosen } from '../../src/store/preferencesSlice';
import { openRoute } from '../../src/utils/routes';
import { createRingSimulator } from '../fakes/ringSimulator';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import DevPanel from './DevPanel';
import { createFontScaleSetter } from './fontScale';
import { createSwitchableNetwork } from './switchableNetwork';

document.fonts.add(new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`));
// Hides inactive screens, as on a phone.
enableScreens();

const config = { apiUrl: `${window.location.origin}/api` };
const network = createSwitchableNetwork();
const services = createServices(
  createPreviewAdapters({ bluetooth: createRingSimulator() }),
  config,
  network.transports,
);

// The end-to-end tests drive the stand-ins through this object.
window.ringwell = {
  services,
  navigationRef,
  setDisplayMode: mode => services.store.dispatch(displayModeChosen(mode)),
  setFontScale: createFontScaleSetter(),
  openRoute: (name, params) => openRoute(navigationRef, name, params),
};

AppRegistry.registerComponent('Ringwell', () => App);
AppRegistry.runApplication('Ringwell', {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
createRoot(document.getElementById('dev-panel')).render(
  <DevPanel services={services} network={network} />,
);
