import { useState } from 'react';
import {
  Chip,
  ChipGroup,
  EmptyState,
  PagedList,
  Screen,
} from '../../components/common';
import ReportRow from '../../components/reports/ReportRow';
import { REPORT_PERIODS } from '../../content/reports';
import { useReports } from '../../hooks/useReports';
import { withPatientContext } from './withPatientContext';

const SCHEDULES = {
  day: 'every day at 8 am',
  week: 'every Monday at 8 am',
  month: 'on the 1st of each month at 8 am',
};

const ReportsScreen = ({ route, context }) => {
  const ownerId = route.params?.ownerId;
  const [period, setPeriod] = useState();
  const query = useReports({ period, ownerId });

  return (
    <Screen
      title={ownerId ? `${context.patientName}’s reports` : 'Reports'}
      scroll={false}
    >
      <PagedList
        query={query}
        errorTitle="We couldn’t load the reports"
        header={
          <ChipGroup>
            <Chip
              label="All"
              selected={!period}
              onPress={() => setPeriod(undefined)}
            />
            {Object.entries(REPORT_PERIODS).map(([value, { filterLabel }]) => (
              <Chip
                key={value}
                label={filterLabel}
                selected={value === period}
                onPress={() => setPeriod(value)}
              />
            ))}
          </ChipGroup>
        }
        empty={
          <EmptyState
            icon="calendar-clock"
            title="No reports yet"
            message={`Once there are readings, a new report arrives ${SCHEDULES[period ?? 'day']}.`}
            actionLabel={period && 'Show all reports'}
            onAction={() => setPeriod(undefined)}
          />
        }
        renderItem={({ item }) => <ReportRow report={item} ownerId={ownerId} />}
      />
    </Screen>
  );
};

export default withPatientContext(ReportsScreen);
