import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useReports } from '../../hooks/useReports';
import {
  Button,
  ListRow,
  QueryState,
  RowGroup,
  SectionTitle,
  SkeletonRows,
} from '../common';
import ReportRow from './ReportRow';

const MAX_ROW_COUNT = 3;

/** Returns the newest report of each period, so that daily ones do not push out the others. */
const selectRecentReports = reports => {
  const newestOfEachPeriod = reports.filter(
    report => report === reports.find(({ period }) => period === report.period),
  );
  const selected = [...new Set([...newestOfEachPeriod, ...reports])].slice(
    0,
    MAX_ROW_COUNT,
  );
  return reports.filter(report => selected.includes(report));
};

const RecentReports = ({ ownerId }) => {
  const openRoute = useOpenRoute();
  const query = useReports({ ownerId });
  const renderRows = reports => (
    <RowGroup>
      {selectRecentReports(reports).map(report => (
        <ReportRow key={report.id} report={report} ownerId={ownerId} />
      ))}
      {reports.length === 0 && (
        <ListRow
          icon="calendar-clock"
          title="No reports yet"
          subtitle="The first one arrives at 8 am, after a day with the ring."
        />
      )}
    </RowGroup>
  );

  return (
    <>
      <SectionTitle
        action={
          query.data?.length > 0 && (
            <Button
              compact
              variant="text"
              label="See all"
              aria-label="See all reports"
              onPress={() => openRoute('Reports', { ownerId })}
            />
          )
        }
      >
        Reports
      </SectionTitle>
      {query.data ? (
        renderRows(query.data)
      ) : (
        <QueryState
          query={query}
          skeleton={<SkeletonRows count={2} />}
          errorTitle="We couldn’t load the reports"
        />
      )}
    </>
  );
};

export default RecentReports;
