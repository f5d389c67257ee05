import { devApi } from '../devApi';
import { PanelButton, PanelSection, PanelToggle } from '../PanelControls';
import { useServerSetting } from '../useServerSetting';

const ReportsPanel = ({ services }) => {
  const [ai, changeAi] = useServerSetting('/dev/ai');

  const generateReports = async () => {
    await devApi.post('/dev/jobs/generate_reports');
    await devApi.post('/dev/jobs/retry_report_explanations');
    await services.queryClient.invalidateQueries({ queryKey: ['reports'] });
  };

  return (
    <PanelSection title="Reports">
      <PanelToggle
        label="AI service fails"
        checked={ai.isFailing}
        onChange={isFailing => changeAi({ isFailing })}
      />
      <PanelButton label="Generate due reports" onPress={generateReports} />
    </PanelSection>
  );
};

export default ReportsPanel;
