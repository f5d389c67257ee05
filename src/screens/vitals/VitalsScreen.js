import { useState } from 'react';
import { Button, IconButton, SectionTitle } from '../../components/common';
import FollowedPatients from '../../components/family/FollowedPatients';
import UnsentReadings from '../../components/measurements/UnsentReadings';
import VitalsOverview from '../../components/vitals/VitalsOverview';
import { useProfile } from '../../hooks/useProfile';
import { useDisplay } from '../../theme';

const ADD_LABEL = 'Add a reading';

const VitalsScreen = ({ navigation, route }) => {
  const { timeZone, isViewerOnly } = useProfile();
  const { isCompact, isNarrow, isShort } = useDisplay();
  // A full-width button would push the chart off a short screen.
  const isButtonInHeader = !isNarrow || isShort;

  // Each tap on a Home card brings new params, and starts again from that measure's day.
  const [visit, setVisit] = useState({ params: route.params, index: 0 });
  if (route.params?.kind && route.params !== visit.params) {
    setVisit({ params: route.params, index: visit.index + 1 });
  }

  const handleAdd = () => navigation.navigate('AddMeasurement');
  const addButton =
    isButtonInHeader && isNarrow ? (
      <IconButton
        variant="primary"
        icon="plus"
        label={ADD_LABEL}
        onPress={handleAdd}
      />
    ) : (
      <Button
        compact={isButtonInHeader}
        icon="plus"
        label={isButtonInHeader && isCompact ? 'Add' : ADD_LABEL}
        aria-label={ADD_LABEL}
        onPress={handleAdd}
      />
    );

  return (
    <VitalsOverview
      key={visit.index}
      variant="tab"
      title="Vitals"
      initialKind={visit.params?.kind}
      timeZone={timeZone}
      actions={isButtonInHeader && addButton}
    >
      {isViewerOnly && (
        <>
          <FollowedPatients />
          <SectionTitle>Your own readings</SectionTitle>
        </>
      )}
      {!isButtonInHeader && addButton}
      <UnsentReadings timeZone={timeZone} />
    </VitalsOverview>
  );
};

export default VitalsScreen;
