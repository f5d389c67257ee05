import { StyleSheet, View } from 'react-native';
import TimeZoneNote from '../../components/alerts/TimeZoneNote';
import {
  Button,
  Card,
  EmptyState,
  PagedList,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonRows,
} from '../../components/common';
import MeasurementRow from '../../components/measurements/MeasurementRow';
import UnsentReadings from '../../components/measurements/UnsentReadings';
import TrendPanel from '../../components/vitals/TrendPanel';
import { MEASURES } from '../../content/measures';
import { getSpokenTrend } from '../../content/trends';
import { useMeasurements } from '../../hooks/useMeasurements';
import { useTrend } from '../../hooks/useTrend';
import { radii, spacing } from '../../theme';
import { withPatientContext } from './withPatientContext';

const SKELETON = (
  <>
    <Card>
      <Skeleton height={240} radius={radii.badge} />
    </Card>
    <SkeletonRows count={2} />
  </>
);

const MeasurementTrendScreen = ({ navigation, route, context }) => {
  const { kind, ownerId } = route.params;
  const { timeZone } = context;
  const { title, icon, tone } = MEASURES[kind];
  const selection = useTrend({ kind, timeZone, ownerId, initialRange: 'week' });
  const query = useMeasurements(kind, ownerId);
  const trend = selection.query.data;
  const hasReadings = query.data?.length > 0;
  const isEmpty = query.data?.length === 0;

  const handleAdd = () => navigation.navigate('AddMeasurement', { kind });
  const handleEdit = measurement =>
    navigation.navigate('EditMeasurement', { measurement });

  return (
    <Screen
      title={
        ownerId ? `${context.patientName}’s ${title.toLowerCase()}` : title
      }
      scroll={false}
      readAloudText={
        hasReadings && trend
          ? getSpokenTrend(trend, selection.today)
          : undefined
      }
      offlineMessage={ownerId ? undefined : 'You can still add a reading.'}
    >
      <PagedList
        query={query}
        skeleton={SKELETON}
        errorTitle="We couldn’t load the readings"
        header={
          !isEmpty && (
            <View style={styles.header}>
              {!ownerId && (
                <>
                  <Button
                    icon="plus"
                    label="Add a reading"
                    onPress={handleAdd}
                  />
                  <UnsentReadings kind={kind} timeZone={timeZone} />
                </>
              )}
              {hasReadings && (
                <>
                  <TimeZoneNote context={context} />
                  <TrendPanel
                    selection={selection}
                    isViewer={Boolean(ownerId)}
                  />
                  <SectionTitle>All readings</SectionTitle>
                </>
              )}
            </View>
          )
        }
        empty={
          <EmptyState
            icon={icon}
            tone={tone}
            title="No readings yet"
            message={
              ownerId
                ? `${context.patientName} hasn’t entered any.`
                : 'Your ring can’t measure this. Copy the number from your own meter, and it will appear in your charts and reports.'
            }
            actionLabel={!ownerId && 'Add a reading'}
            actionIcon="plus"
            onAction={handleAdd}
          />
        }
        renderItem={({ item }) => (
          <MeasurementRow
            measurement={item}
            timeZone={timeZone}
            onPress={ownerId ? undefined : () => handleEdit(item)}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
});

export default withPatientContext(MeasurementTrendScreen);
