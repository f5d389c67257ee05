import AppProviders from './AppProviders';
import ErrorBoundary from './components/common/ErrorBoundary';
import ToastHost from './components/common/ToastHost';
import RootNavigator from './navigation/RootNavigator';

/** The whole app. `services` comes from `createServices` and carries the `config`. */
const App = ({ services }) => (
  <AppProviders services={services}>
    <ErrorBoundary onError={services.reportError}>
      <RootNavigator />
    </ErrorBoundary>
    <services.datePicker.Host />
    <ToastHost />
  </AppProviders>
);

export default App;
