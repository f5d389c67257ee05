import {
  useConsultationUpdates,
  useUnreadConsultationCount,
} from '../../hooks/useConsultations';
import ConsultationScreen from './ConsultationScreen';
import ConsultationsScreen from './ConsultationsScreen';
import ConsultScreen from './ConsultScreen';
import HealthSummaryScreen from './HealthSummaryScreen';
import NewConsultationScreen from './NewConsultationScreen';

const ConsultEffects = () => {
  useConsultationUpdates();
  return null;
};

export default {
  tab: ConsultScreen,
  screens: {
    Consultation: ConsultationScreen,
    Consultations: ConsultationsScreen,
    HealthSummary: HealthSummaryScreen,
    NewConsultation: NewConsultationScreen,
  },
  notificationTargets: {
    consultation: ({ consultationId }) => ({
      name: 'Consultation',
      params: { consultationId },
    }),
    alert_limits: () => ({ name: 'Alerts' }),
  },
  Effects: ConsultEffects,
  useTabBadge: useUnreadConsultationCount,
};
