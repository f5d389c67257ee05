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
import { useDisplay } from '../../theme';

const SEGMENTS = [
  { value: 'ongoing', label: 'Ongoing' },
  { value: 'past', label: 'Past' },
];

const ConsultationsScreen = () => {
  const openRoute = useOpenRoute();
  const { isShort } = useDisplay();
  const ongoingQuery = useConsultations({ isOngoing: true });
  const pastQuery = useConsultations({ isOngoing: false });
  const [chosenSegment, setChosenSegment] = useState();
  const segment =
    chosenSegment ?? (ongoingQuery.data?.length === 0 ? 'past' : 'ongoing');

  const segmentedControl = (
    <SegmentedControl
      label="Consultations"
      options={SEGMENTS}
      value={segment}
      onChange={setChosenSegment}
    />
  );

  return (
    <Screen
      title="Consultations"
      scroll={false}
      subheader={!isShort && segmentedControl}
    >
      <PagedList
        key={segment}
        header={isShort && segmentedControl}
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
