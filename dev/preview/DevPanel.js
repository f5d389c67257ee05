import { useSyncExternalStore } from 'react';
import { useObservedState } from './PanelControls';
import AccountPanel from './panels/AccountPanel';
import CarePanel from './panels/CarePanel';
import ConsultPanel from './panels/ConsultPanel';
import FamilyPanel from './panels/FamilyPanel';
import MedicationsPanel from './panels/MedicationsPanel';
import PharmacyPanel from './panels/PharmacyPanel';
import PhonePanel from './panels/PhonePanel';
import ReportsPanel from './panels/ReportsPanel';
import RingPanel from './panels/RingPanel';
import VitalsPanel from './panels/VitalsPanel';

// Keep this equal to the breakpoint in preview.css.
const wideScreenQuery = window.matchMedia('(min-width: 820px)');

const subscribeToWidth = listener => {
  wideScreenQuery.addEventListener('change', listener);
  return () => wideScreenQuery.removeEventListener('change', listener);
};

const DevPanel = ({ services, network }) => {
  const isWide = useSyncExternalStore(
    subscribeToWidth,
    () => wideScreenQuery.matches,
  );
  const { status } = useObservedState(services.session);
  if (!isWide) {
    return null;
  }
  return (
    <>
      <header>
        <h1>Ringwell preview</h1>
        <p>
          {status === 'signedIn'
            ? 'These controls act as the ring, the phone and the people around the patient.'
            : 'Start with Ruth Adler, who has five weeks of readings. More controls appear after sign-in.'}
        </p>
      </header>
      <div className="sections">
        <AccountPanel services={services} />
        <PhonePanel services={services} network={network} />
        {status === 'signedIn' && (
          <>
            <RingPanel services={services} />
            <VitalsPanel services={services} />
            <ReportsPanel services={services} />
            <CarePanel services={services} />
            <ConsultPanel services={services} />
            <PharmacyPanel services={services} />
            <MedicationsPanel services={services} />
            <FamilyPanel services={services} />
          </>
        )}
      </div>
    </>
  );
};

export default DevPanel;
