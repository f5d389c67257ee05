import {
  AppText,
  Button,
  Disclaimer,
  GradientCard,
  QueryState,
  Screen,
  showErrorToast,
  Skeleton,
  SkeletonRows,
} from '../../components/common';
import HealthSummarySection from '../../components/consult/HealthSummarySection';
import {
  useHealthSummary,
  useShareHealthSummary,
} from '../../hooks/useHealthSummary';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii } from '../../theme';
import { formatDate } from '../../utils/dates';

const SummarySkeleton = () => (
  <>
    <Skeleton height={140} radius={radii.card} />
    <Skeleton width="40%" height={22} />
    <SkeletonRows count={2} />
    <Skeleton width="40%" height={22} />
    <SkeletonRows count={2} />
  </>
);

const HealthSummaryScreen = () => {
  const isOnline = useIsOnline();
  const query = useHealthSummary();
  const sharing = useShareHealthSummary();

  return (
    <Screen
      title="Health summary"
      offlineMessage="You can share the PDF when you’re back online."
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            icon="share-variant-outline"
            label="Share as PDF"
            disabled={!isOnline}
            loading={sharing.isPending}
            onPress={() =>
              sharing.mutate(undefined, { onError: showErrorToast })
            }
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<SummarySkeleton />}
        errorTitle="We couldn’t load your summary"
      >
        {({ patientName, patientDetails, from, sections }) => (
          <>
            <GradientCard>
              <AppText variant="caption" color={colors.onPrimaryMuted}>
                What your doctor sees
              </AppText>
              <AppText variant="headline" color={colors.onPrimary}>
                {patientName}
              </AppText>
              {patientDetails ? (
                <AppText color={colors.onPrimaryMuted}>
                  {patientDetails}
                </AppText>
              ) : null}
              <AppText color={colors.onPrimaryMuted}>
                Readings since {formatDate(from)}
              </AppText>
            </GradientCard>
            {sections.map(section => (
              <HealthSummarySection key={section.key} section={section} />
            ))}
            <Disclaimer />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default HealthSummaryScreen;
