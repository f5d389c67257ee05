const ConsultPanel = () => null;

export default ConsultPanel;
