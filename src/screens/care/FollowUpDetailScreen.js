import { StyleSheet, View } from 'react-native';
import Article, { convertToPlainText } from '../../components/care/Article';
import {
  AppText,
  Button,
  Card,
  Disclaimer,
  EmptyState,
  IconBadge,
  QueryState,
  Screen,
  showErrorToast,
  SkeletonCard,
  StatusPill,
} from '../../components/common';
import {
  FOLLOW_UP_KINDS,
  formatFollowUpTime,
  getFollowUpStatus,
} from '../../content/followUps';
import { useFollowUp, useMarkArticleRead } from '../../hooks/useFollowUps';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { colors, spacing, useDisplay } from '../../theme';

const OUTCOME_TITLE = 'Note from your health manager';

const describeFollowUp = (followUp, timeZone) =>
  [
    `${followUp.title}.`,
    `${getFollowUpStatus(followUp).label}.`,
    `${formatFollowUpTime(followUp, timeZone)}.`,
    followUp.outcome && `${OUTCOME_TITLE}: ${followUp.outcome}`,
    convertToPlainText(followUp.body),
  ]
    .filter(Boolean)
    .join(' ');

const FollowUpSkeleton = () => (
  <>
    <SkeletonCard lineCount={1} />
    <SkeletonCard lineCount={7} />
  </>
);

const FollowUpHeader = ({ followUp, timeZone }) => {
  const { isNarrow } = useDisplay();
  const { icon, tone } = FOLLOW_UP_KINDS[followUp.kind];
  return (
    <Card>
      <View style={styles.marks}>
        <IconBadge icon={icon} tone={tone} />
        <StatusPill {...getFollowUpStatus(followUp)} />
      </View>
      <AppText variant={isNarrow ? 'heading' : 'headline'} role="heading">
        {followUp.title}
      </AppText>
      <AppText color={colors.textSecondary}>
        {formatFollowUpTime(followUp, timeZone)}
      </AppText>
    </Card>
  );
};

const FollowUpAction = ({ followUp: { id, kind, state, title } }) => {
  const openRoute = useOpenRoute();
  const markRead = useMarkArticleRead(id);
  const isOnline = useIsOnline();
  if (kind === 'education' && state !== 'done') {
    return (
      <Button
        icon="check"
        label="I have read this"
        loading={markRead.isPending}
        disabled={!isOnline}
        onPress={() => markRead.mutate(undefined, { onError: showErrorToast })}
      />
    );
  }
  return (
    <Button
      variant={state === 'missed' ? 'primary' : 'outline'}
      icon="message-text-outline"
      label={state === 'done' ? 'Ask a question' : 'Ask for another time'}
      onPress={() =>
        openRoute('Care', {
          section: 'chat',
          prefillText:
            state === 'done'
              ? `About “${title}”: `
              : `Could you move “${title}” to another time?`,
        })
      }
    />
  );
};

const FollowUpDetailScreen = ({ navigation, route }) => {
  const query = useFollowUp(route.params.followUpId);
  const { timeZone } = useProfile();
  const followUp = query.data;
  const isArticle = followUp?.kind === 'education';

  if (query.error?.status === 404) {
    return (
      <Screen title="Follow-up">
        <EmptyState
          icon="calendar-remove-outline"
          title="This follow-up was cancelled"
          message="Your health manager took it off your plan."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={isArticle ? 'Article' : 'Follow-up'}
      readAloudText={followUp && describeFollowUp(followUp, timeZone)}
      offlineMessage={
        isArticle
          ? 'You can mark this as read when you’re back online.'
          : undefined
      }
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={<FollowUpSkeleton />}
        errorTitle="We couldn’t load the details"
      >
        {() => (
          <>
            <FollowUpHeader followUp={followUp} timeZone={timeZone} />
            {followUp.outcome && (
              <Card status="normal">
                <AppText variant="label" role="heading" color={colors.primary}>
                  {OUTCOME_TITLE}
                </AppText>
                <AppText selectable>{followUp.outcome}</AppText>
              </Card>
            )}
            {followUp.body ? (
              <Card style={styles.article}>
                <Article markdown={followUp.body} />
              </Card>
            ) : null}
            {isArticle && <Disclaimer />}
            <FollowUpAction followUp={followUp} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  article: { paddingVertical: spacing.md },
});

export default FollowUpDetailScreen;
