import { useEffect, useState } from 'react';
import { devApi } from '../devApi';
import { PanelButton, PanelSection, PanelToggle } from '../PanelControls';

const ReportsPanel = ({ services }) => {
  const [isAiFailing, setIsAiFailing] = useState(false);

  useEffect(() => {
    devApi.get('/dev/ai').then(
      ({ data }) => setIsAiFailing(data.isFailing),
      () => setIsAiFailing(false),
    );
  }, []);

  const handleAiToggle = async isFailing => {
    setIsAiFailing(isFailing);
    await devApi.post('/dev/ai', { isFailing });
  };

  const handleGenerate = async () => {
    await devApi.post('/dev/jobs/generate_reports');
    await devApi.post('/dev/jobs/retry_report_explanations');
    await services.queryClient.invalidateQueries({ queryKey: ['reports'] });
  };

  return (
    <PanelSection title="Reports">
      <PanelToggle
        label="AI service fails"
        checked={isAiFailing}
        onChange={handleAiToggle}
      />
      <PanelButton label="Generate due reports" onPress={handleGenerate} />
    </PanelSection>
  );
};

export default ReportsPanel;
