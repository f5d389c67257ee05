import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatReportText, REPORT_PERIODS } from '../../content/reports';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useShareReport } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { spacing, useDisplay } from '../../theme';
import { formatList } from '../../utils/text';
import {
  Button,
  ConfirmDialog,
  IconButton,
  showErrorToast,
  showToast,
} from '../common';

const OTHER_APP_LABEL = 'Send with another app';

/** Shares a report with invited family or, as text, through the system share sheet. */
const ShareReportButtons = ({ report }) => {
  const { share } = useServices();
  const { isShort } = useDisplay();
  const isOnline = useIsOnline();
  const openRoute = useOpenRoute();
  const shareWithFamily = useShareReport(report.id);
  const [isInviteOffered, setIsInviteOffered] = useState(false);

  const handleShareWithFamily = () =>
    shareWithFamily.mutate(undefined, {
      onSuccess: ({ viewerNames }) =>
        showToast(`Shared with ${formatList(viewerNames)}`),
      onError: error =>
        error.code === 'no_report_viewers'
          ? setIsInviteOffered(true)
          : showErrorToast(error),
    });

  const handleShareSheet = () =>
    share
      .shareText({
        title: REPORT_PERIODS[report.period].title,
        message: formatReportText(report),
      })
      .catch(showErrorToast);

  const handleInvite = () => {
    setIsInviteOffered(false);
    openRoute('InviteFamily');
  };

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
      <ConfirmDialog
        visible={isInviteOffered}
        title="Invite someone first"
        message="Nobody in your family can see your reports yet. Invite a relative, and choose what they may see."
        confirmLabel="Invite family"
        cancelLabel="Not now"
        onConfirm={handleInvite}
        onCancel={() => setIsInviteOffered(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  mainButton: { flex: 1 },
});

export default ShareReportButtons;
