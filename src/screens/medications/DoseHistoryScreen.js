import { Fragment } from 'react';
import {
  AppText,
  QueryState,
  Screen,
  SectionTitle,
} from '../../components/common';
import DoseList from '../../components/medications/DoseList';
import RefusedDosesNotice from '../../components/medications/RefusedDosesNotice';
import { formatTakenCount } from '../../content/medications';
import { useMedicationsToday } from '../../hooks/useMedications';
import { formatDay, getDayOffset, toWallClock } from '../../utils/dates';
import { summarizeWeek } from '../../utils/doses';

const formatPastDay = (date, now) =>
  getDayOffset(date, undefined, now) < -1
    ? toWallClock(date).format('dddd')
    : formatDay(date, undefined, now);

const DoseHistoryScreen = () => {
  const { query, today, now } = useMedicationsToday();
  return (
    <Screen
      title="This week"
      offlineMessage="The doses you mark are saved."
      onRefresh={query.refetch}
    >
      {query.data && (
        <RefusedDosesNotice medications={query.data.medications} />
      )}
      <QueryState query={query} errorTitle="We couldn’t load your doses">
        {plan =>
          summarizeWeek(plan, today, now)
            .reverse()
            .map(day => (
              <Fragment key={day.date}>
                <SectionTitle
                  action={
                    <AppText variant="caption">
                      {formatTakenCount({ ...day, dueCount: day.doses.length })}
                    </AppText>
                  }
                >
                  {formatPastDay(day.date, now)}
                </SectionTitle>
                <DoseList
                  doses={day.doses}
                  records={plan.records}
                  now={now}
                  isPastDay={day.date < today}
                />
              </Fragment>
            ))
        }
      </QueryState>
    </Screen>
  );
};

export default DoseHistoryScreen;
