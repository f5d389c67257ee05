import { useState } from 'react';
import {
  EmptyState,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../components/common';
import ConsultationRow from '../../components/consult/ConsultationRow';
import { useConsultations } from '../../hooks/useConsultations';
import { useOpenRoute } from '../../hooks/useOpenRoute';

const SEGMENTS = [
  { value: 'ongoing', label: 'Ongoing' },
  { value: 'past', label: 'Past' },
];

const ConsultationsScreen = () => {
  const openRoute = useOpenRoute();
  const ongoingQuery = useConsultations({ isOngoing: true });
  const pastQuery = useConsultations({ isOngoing: false });
  const [chosenSegment, setChosenSegment] = useState();
  const segment =
    chosenSegment ?? (ongoingQuery.data?.length === 0 ? 'past' : 'ongoing');

  return (
    <Screen
      title="My consultations"
      scroll={false}
      subheader={
        <SegmentedControl
          label="Consultations"
          options={SEGMENTS}
          value={segment}
          onChange={setChosenSegment}
        />
      }
    >
      <PagedList
        key={segment}
        query={segment === 'ongoing' ? ongoingQuery : pastQuery}
        errorTitle="We couldn’t load your consultations"
        renderItem={({ item }) => (
          <ConsultationRow
            consultation={item}
            onPress={() =>
              openRoute('Consultation', { consultationId: item.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="stethoscope"
            title={`No ${segment} consultations`}
            message="You can write to a doctor at any time, day or night."
            actionLabel="Choose a doctor"
            onAction={() => openRoute('Consult')}
          />
        }
      />
    </Screen>
  );
};

export default ConsultationsScreen;
