import { useState } from 'react';
import { Button, IconButton, SectionTitle } from '../../components/common';
import FollowedPatients from '../../components/family/FollowedPatients';
import UnsentReadings from '../../components/measurements/UnsentReadings';
import VitalsOverview from '../../components/vitals/VitalsOverview';
import { useProfile } from '../../hooks/useProfile';
import { useDisplay } from '../../theme';

const HEADER_BUTTON_MIN_WIDTH = 360;

const VitalsScreen = ({ navigation, route }) => {
  const { timeZone, isViewerOnly } = useProfile();
  const { isNarrow, isShort, width } = useDisplay();
  const hasRoomForLabel = !isNarrow && width >= HEADER_BUTTON_MIN_WIDTH;
  // A full-width button would push the chart off a short screen.
  const isButtonInHeader = hasRoomForLabel || isShort;

  // Each tap on a Home card brings new params, and starts again from that measure's day.
  const [visit, setVisit] = useState({ params: route.params, index: 0 });
  if (route.params?.kind && route.params !== visit.params) {
    setVisit({ params: route.params, index: visit.index + 1 });
  }

  const buttonProps = {
    icon: 'plus',
    label: 'Add a reading',
    onPress: () => navigation.navigate('AddMeasurement'),
  };
  const addButton =
    isButtonInHeader && !hasRoomForLabel ? (
      <IconButton variant="primary" {...buttonProps} />
    ) : (
      <Button compact={isButtonInHeader} {...buttonProps} />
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
