import { useState } from 'react';
import RecordPhotos from '../../components/care/RecordPhotos';
import RecordRow from '../../components/care/RecordRow';
import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  Disclaimer,
  EmptyState,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  SectionTitle,
  showToast,
  Skeleton,
  SkeletonCard,
  SkeletonRows,
} from '../../components/common';
import { describeRecord, SUMMARY_PROMISE } from '../../content/records';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeleteRecord, useRecord } from '../../hooks/useRecords';
import { colors, radii } from '../../theme';
import { formatDate } from '../../utils/dates';

const RecordSummary = ({ record }) =>
  record.staffSummary ? (
    <Card>
      <AppText variant="label" role="heading" color={colors.primary}>
        Summary from your health manager
      </AppText>
      <AppText selectable>{record.staffSummary}</AppText>
      <AppText variant="caption">{`Written on ${formatDate(record.summarizedAt)}`}</AppText>
    </Card>
  ) : (
    <Notice
      icon="clock-outline"
      title="Summary to come"
      message={SUMMARY_PROMISE}
    />
  );

const RecordSkeleton = () => (
  <>
    <SkeletonRows count={1} />
    <SkeletonCard lineCount={4} />
    <Skeleton width="30%" height={22} />
    <Skeleton height={240} radius={radii.control} />
  </>
);

const RecordDetailScreen = ({ navigation, route }) => {
  const { recordId } = route.params;
  const query = useRecord(recordId);
  const deleteRecord = useDeleteRecord();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleDelete = () =>
    deleteRecord.mutate(recordId, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast('Record deleted');
        navigation.goBack();
      },
    });

  const handleKeep = () => {
    setIsConfirming(false);
    deleteRecord.reset();
  };

  if (query.error?.status === 404) {
    return (
      <Screen title="Record">
        <EmptyState
          icon="file-remove-outline"
          title="This record was deleted"
          message="Its photos and summary are gone too."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Record"
      readAloudText={query.data && describeRecord(query.data)}
      offlineMessage="Photos and deleting need a connection."
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={<RecordSkeleton />}
        errorTitle="We couldn’t load this record"
      >
        {record => (
          <>
            <RowGroup>
              <RecordRow record={record} />
            </RowGroup>
            <RecordSummary record={record} />
            <SectionTitle>Photos</SectionTitle>
            <RecordPhotos images={record.images} />
            {record.staffSummary && <Disclaimer />}
            <Button
              variant="dangerText"
              icon="trash-can-outline"
              label="Delete record"
              disabled={!isOnline}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
      </QueryState>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title="Delete this record?"
        message="Its photos and summary will be gone for good. Your health manager and doctors will no longer see it."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        loading={deleteRecord.isPending}
        error={deleteRecord.error}
        onConfirm={handleDelete}
        onCancel={handleKeep}
      />
    </Screen>
  );
};

export default RecordDetailScreen;
