import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { SCAN_DURATION_MS } from '../../services/ring/scanForRings';
import { ProgressBar } from '../common';

const UPDATE_INTERVAL_MS = 250;

/** Fills over the duration of a scan, from the moment it is mounted. */
const ScanProgress = () => {
  const [startedAt] = useState(Date.now);
  const now = useNow(UPDATE_INTERVAL_MS);
  return (
    <ProgressBar
      label="Looking for your ring"
      progress={(now - startedAt) / SCAN_DURATION_MS}
    />
  );
};

export default ScanProgress;
