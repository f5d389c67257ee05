const VitalsPanel = () => null;

export default VitalsPanel;
