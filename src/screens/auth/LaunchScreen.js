import {
  ActivityIndicator,
  ScrollView,
  StatusBar,
  StyleSheet,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { QueryState, RingIllustration } from '../../components/common';
import { colors, spacing } from '../../theme';

/** Shown while the session is restored, and until `query`, which the app cannot start without, has data. */
const LaunchScreen = ({ query }) => (
  <SafeAreaView style={styles.screen}>
    <StatusBar barStyle="dark-content" />
    <ScrollView contentContainerStyle={styles.content}>
      <RingIllustration />
      {query && (
        <QueryState
          query={query}
          errorTitle="We couldn’t open Ringwell"
          skeleton={<ActivityIndicator color={colors.primary} aria-hidden />}
        >
          {() => null}
        </QueryState>
      )}
    </ScrollView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
});

export default LaunchScreen;
