const ReportsPanel = () => null;

export default ReportsPanel;
