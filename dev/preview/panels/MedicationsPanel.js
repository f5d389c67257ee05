const MedicationsPanel = () => null;

export default MedicationsPanel;
