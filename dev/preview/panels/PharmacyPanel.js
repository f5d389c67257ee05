const PharmacyPanel = () => null;

export default PharmacyPanel;
