import { useState } from 'react';
import {
  formatAmount,
  formatDaysLeft,
  formatRunOut,
} from '../../content/medications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isRunningLow } from '../../utils/doses';
import { AppText, Button, Card } from '../common';
import RenewButton from './RenewButton';
import SupplyBar from './SupplyBar';
import SupplySheet from './SupplySheet';

const describeSupply = (medication, now) => {
  const { supplyUnits, unit, runsOutOn } = medication;
  if (supplyUnits === null) {
    return {
      title: 'Not counted yet',
      detail:
        'Count what you have, and we’ll tell you a week before it runs out.',
    };
  }
  const amount = formatAmount(supplyUnits, unit);
  return runsOutOn
    ? {
        title: formatDaysLeft(medication, now),
        detail: `About ${amount} · ${formatRunOut(medication, now)}`,
      }
    : { title: amount, detail: 'We count down only while reminders are on.' };
};

/** What is left of `medication`, with renewal and a correction of the count. */
const SupplyCard = ({ medication, now }) => {
  const isOnline = useIsOnline();
  const [isCounting, setIsCounting] = useState(false);
  // The key of the sheet, so that each opening starts from the current supply.
  const [openCount, setOpenCount] = useState(0);
  const { title, detail } = describeSupply(medication, now);

  const handleCount = () => {
    setOpenCount(openCount + 1);
    setIsCounting(true);
  };

  return (
    <Card>
      <AppText variant="heading">{title}</AppText>
      {medication.runsOutOn && <SupplyBar medication={medication} now={now} />}
      <AppText variant="caption">{detail}</AppText>
      <RenewButton
        medication={medication}
        variant={isRunningLow(medication, now) ? 'primary' : 'outline'}
        disabled={!isOnline}
      />
      <Button
        variant="text"
        icon="counter"
        label={
          medication.supplyUnits === null
            ? 'Count what I have'
            : 'Correct the count'
        }
        disabled={!isOnline}
        onPress={handleCount}
      />
      <SupplySheet
        key={openCount}
        visible={isCounting}
        medication={medication}
        onClose={() => setIsCounting(false)}
      />
    </Card>
  );
};

export default SupplyCard;
