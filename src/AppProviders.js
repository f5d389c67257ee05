import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { ServicesContext } from './hooks/useServices';
import { DisplayProvider } from './theme';
import { paperTheme } from './theme/libraryThemes';

const PreferredDisplayProvider = ({ children }) => {
  const displayMode = useSelector(state => state.preferences.displayMode);
  return (
    <DisplayProvider displayMode={displayMode}>{children}</DisplayProvider>
  );
};

const AppProviders = ({ services, children }) => (
  <GestureHandlerRootView style={styles.root}>
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PreferredDisplayProvider>
                <PaperProvider theme={paperTheme}>{children}</PaperProvider>
              </PreferredDisplayProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });

export default AppProviders;
