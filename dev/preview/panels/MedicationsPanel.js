import { devApi } from '../devApi';
import { PanelButton, PanelSection } from '../PanelControls';

const MedicationsPanel = ({ services: { notifications } }) => {
  const showNextReminder = async () => {
    const [nextReminder] = (await notifications.listScheduled())
      .filter(({ data }) => data.kind === 'dose')
      .sort((first, second) => first.at - second.at);
    if (!nextReminder) {
      throw new Error('No dose reminder is scheduled. Add a medicine first.');
    }
    await notifications.display(nextReminder);
  };

  // The job notifies only in the daytime.
  const checkSupplies = () =>
    devApi.post('/dev/jobs/notify_low_supplies', {
      now: new Date(new Date().setHours(12)).toISOString(),
    });

  return (
    <PanelSection title="Medicines">
      <PanelButton
        label="Show the next dose reminder"
        onPress={showNextReminder}
      />
      <PanelButton label="Notify about low supplies" onPress={checkSupplies} />
    </PanelSection>
  );
};

export default MedicationsPanel;
