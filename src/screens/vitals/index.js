import { useQueryClient } from '@tanstack/react-query';
import { getPatientQueryOptions } from '../../api/patientPath';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import MeasurementFormScreen from './MeasurementFormScreen';
import MeasurementTrendScreen from './MeasurementTrendScreen';
import ReportDetailScreen from './ReportDetailScreen';
import ReportsScreen from './ReportsScreen';
import SharedVitalsScreen from './SharedVitalsScreen';
import VitalsScreen from './VitalsScreen';

const ReportEffects = () => {
  const queryClient = useQueryClient();
  useSocketEvent('notification:new', ({ kind, data }) => {
    if (kind === 'report') {
      const { queryKey } = getPatientQueryOptions(['reports'], data.ownerId);
      queryClient.invalidateQueries({ queryKey });
    }
  });
  return null;
};

export default {
  tab: VitalsScreen,
  screens: {
    SharedVitals: SharedVitalsScreen,
    Reports: ReportsScreen,
    ReportDetail: ReportDetailScreen,
    MeasurementTrend: MeasurementTrendScreen,
    AddMeasurement: MeasurementFormScreen,
    EditMeasurement: MeasurementFormScreen,
  },
  notificationTargets: {
    report: ({ reportId, ownerId }) => ({
      name: 'ReportDetail',
      params: { reportId, ownerId },
    }),
  },
  Effects: ReportEffects,
};
