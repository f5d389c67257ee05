import DoseHistoryScreen from './DoseHistoryScreen';
import MedicationDetailScreen from './MedicationDetailScreen';
import MedicationFormScreen from './MedicationFormScreen';
import MedicationsEffects from './MedicationsEffects';
import MedicationsScreen from './MedicationsScreen';

export default {
  screens: {
    Medications: MedicationsScreen,
    MedicationDetail: MedicationDetailScreen,
    MedicationForm: MedicationFormScreen,
    DoseHistory: DoseHistoryScreen,
  },
  notificationTargets: {
    dose: () => ({ name: 'Medications' }),
    low_supply: () => ({ name: 'Medications' }),
    prescription_expiry: ({ prescriptionId }) => ({
      name: 'Cart',
      params: { prescriptionId },
    }),
  },
  Effects: MedicationsEffects,
};
