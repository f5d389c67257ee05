const FamilyPanel = () => null;

export default FamilyPanel;
