import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Disclaimer,
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../components/common';
import InviteFirstDialog from '../../components/reports/InviteFirstDialog';
import ReportAlerts from '../../components/reports/ReportAlerts';
import ReportExplanation from '../../components/reports/ReportExplanation';
import ReportStatistics from '../../components/reports/ReportStatistics';
import ShareReportButtons from '../../components/reports/ShareReportButtons';
import {
  formatReportPeriod,
  formatWearTime,
  getSpokenReport,
  listReportRows,
  NOT_ENOUGH_DATA,
  REPORT_PERIODS,
} from '../../content/reports';
import { useReport } from '../../hooks/useReports';
import { colors, radii, useDisplay } from '../../theme';
import { withPatientContext } from './withPatientContext';

const skeleton = (
  <>
    <Skeleton width="60%" height={30} />
    <SkeletonRows count={3} />
    <Skeleton height={150} radius={radii.card} />
  </>
);

const ReportDetailScreen = ({ route, context }) => {
  const { reportId, ownerId } = route.params;
  const { isVeryNarrow } = useDisplay();
  const query = useReport(reportId, ownerId);
  const [isInviteOffered, setIsInviteOffered] = useState(false);
  const report = query.data;
  const { patientName } = context;
  const canShare = report && !ownerId && listReportRows(report).length > 0;

  return (
    <Screen
      title={
        report && !isVeryNarrow ? REPORT_PERIODS[report.period].title : 'Report'
      }
      readAloudText={report && getSpokenReport(report)}
      onRefresh={query.refetch}
      offlineMessage={
        canShare ? 'Sharing with family needs a connection.' : undefined
      }
      footer={
        canShare && (
          <ShareReportButtons
            report={report}
            onNoViewers={() => setIsInviteOffered(true)}
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={skeleton}
        errorTitle="We couldn’t load this report"
      >
        {() => (
          <>
            <View>
              <AppText
                variant={isVeryNarrow ? 'heading' : 'headline'}
                color={colors.primary}
                role="heading"
              >
                {formatReportPeriod(report)}
              </AppText>
              <AppText variant="caption">
                {[patientName, formatWearTime(report)]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </View>
            {!report.hasEnoughData && (
              <EmptyState
                icon="timer-sand"
                tone="accent"
                title={NOT_ENOUGH_DATA}
                message="A report needs at least 6 hours of readings from the ring. If more arrive for this time, it fills in by itself."
              />
            )}
            <ReportStatistics report={report} />
            {report.hasEnoughData && (
              <ReportExplanation report={report} patientName={patientName} />
            )}
            {report.alerts && (
              <ReportAlerts report={report} ownerId={ownerId} />
            )}
            <Disclaimer />
          </>
        )}
      </QueryState>
      <InviteFirstDialog
        visible={isInviteOffered}
        onClose={() => setIsInviteOffered(false)}
      />
    </Screen>
  );
};

export default withPatientContext(ReportDetailScreen);
