import {
  formatReportSummary,
  formatReportTitle,
  REPORT_PERIODS,
} from '../../content/reports';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { ListRow } from '../common';

const ReportRow = ({ report, ownerId }) => {
  const openRoute = useOpenRoute();

  return (
    <ListRow
      icon={REPORT_PERIODS[report.period].icon}
      tone={report.period === 'day' ? 'primary' : 'accent'}
      title={formatReportTitle(report)}
      subtitle={formatReportSummary(report)}
      onPress={() =>
        openRoute('ReportDetail', { reportId: report.id, ownerId })
      }
    />
  );
};

export default ReportRow;
