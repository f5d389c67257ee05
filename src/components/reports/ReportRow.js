import {
  formatReportPeriod,
  formatReportSummary,
  REPORT_PERIODS,
} from '../../content/reports';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { ListRow } from '../common';

const ReportRow = ({ report, ownerId }) => {
  const openRoute = useOpenRoute();
  const period = formatReportPeriod(report);
  return (
    <ListRow
      icon={REPORT_PERIODS[report.period].icon}
      tone={report.period === 'day' ? 'primary' : 'accent'}
      title={report.period === 'week' ? `Week of ${period}` : period}
      subtitle={formatReportSummary(report)}
      onPress={() =>
        openRoute('ReportDetail', { reportId: report.id, ownerId })
      }
    />
  );
};

export default ReportRow;
