import {
  AppText,
  Button,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  showErrorToast,
} from '../../components/common';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDownloadExport } from '../../hooks/usePrivacy';
import { colors } from '../../theme';

const ExportScreen = () => {
  const download = useDownloadExport();
  const isOnline = useIsOnline();
  return (
    <Screen
      title="Download my data"
      offlineMessage="You can download when you’re back online."
      footer={
        <>
          {download.isSuccess && (
            <Notice
              tone="primary"
              icon="check-circle-outline"
              role="alert"
              title="Your download has started"
              message="It continues in your browser. You’ll find the file in Downloads."
            />
          )}
          <Button
            icon="download"
            label="Download"
            loading={download.isPending}
            disabled={!isOnline}
            onPress={() =>
              download.mutate(undefined, { onError: showErrorToast })
            }
          />
        </>
      }
    >
      <AppText color={colors.textSecondary}>
        You get one file with everything Ringwell holds about you.
      </AppText>
      <RowGroup>
        <ListRow
          icon="heart-pulse"
          tone="heartRate"
          title="Your readings"
          subtitle="As a table that opens in any spreadsheet"
        />
        <ListRow
          icon="file-document-outline"
          title="Your history"
          subtitle="Profile, alerts, reports, chats, consultations and orders"
        />
        <ListRow
          icon="image-outline"
          tone="bloodOxygen"
          title="Your photos"
          subtitle="Records and pictures from your chats"
        />
      </RowGroup>
      <Notice
        icon="lock-open-outline"
        message="The file has no password. Share it only with people you trust."
      />
    </Screen>
  );
};

export default ExportScreen;
