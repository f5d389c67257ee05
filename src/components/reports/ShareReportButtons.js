import { StyleSheet, View } from 'react-native';
import { formatReportText, REPORT_PERIODS } from '../../content/reports';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareReport } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { spacing, useDisplay } from '../../theme';
import { formatList } from '../../utils/text';
import { Button, IconButton, showErrorToast, showToast } from '../common';

const OTHER_APP_LABEL = 'Send with another app';

/** Shares a report with invited family or, as text, through the system share sheet. */
const ShareReportButtons = ({ report, onNoViewers }) => {
  const { share } = useServices();
  const { isShort } = useDisplay();
  const isOnline = useIsOnline();
  const shareWithFamily = useShareReport(report.id);

  const handleShareWithFamily = () =>
    shareWithFamily.mutate(undefined, {
      onSuccess: ({ viewerNames }) =>
        showToast(`Shared with ${formatList(viewerNames)}`),
      onError: error =>
        error.code === 'no_report_viewers'
          ? onNoViewers()
          : showErrorToast(error),
    });

  const handleShareSheet = () =>
    share
      .shareText({
        title: REPORT_PERIODS[report.period].title,
        message: formatReportText(report),
      })
      .catch(showErrorToast);

  return (
    <View style={[styles.buttons, !isShort && styles.row]}>
      <Button
        label="Share with family"
        icon="account-heart-outline"
        disabled={!isOnline}
        loading={shareWithFamily.isPending}
        onPress={handleShareWithFamily}
        style={!isShort && styles.mainButton}
      />
      {isShort ? (
        <Button
          variant="outline"
          label={OTHER_APP_LABEL}
          onPress={handleShareSheet}
        />
      ) : (
        <IconButton
          icon="share-variant"
          variant="tint"
          label={OTHER_APP_LABEL}
          onPress={handleShareSheet}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  mainButton: { flex: 1 },
});

export default ShareReportButtons;
