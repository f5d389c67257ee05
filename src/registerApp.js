import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import App from './App';
import { startBackgroundSync } from './services/background/backgroundSync';
import { createServices } from './services/createServices';

/** @import {Adapters} from './services/interfaces' */

/**
 * Starts the app on a phone. The UI and the headless tasks share one set of
 * services, and therefore one reading queue and one ring connection.
 * @param {Adapters} adapters
 * @param {{apiUrl: string}} config
 */
export const registerApp = (adapters, config) => {
  const services = createServices(adapters, config);
  startBackgroundSync(services);

  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
};
