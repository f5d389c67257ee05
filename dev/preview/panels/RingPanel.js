const RingPanel = () => null;

export default RingPanel;
