const CarePanel = () => null;

export default CarePanel;
