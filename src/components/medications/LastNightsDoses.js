import { addDays } from '../../utils/dates';
import { getMinutesUntil, listDoses } from '../../utils/doses';
import { SectionTitle } from '../common';
import DoseList from './DoseList';

const MAX_AGE_MINUTES = 4 * 60;

/** Yesterday's recent doses, so that an answer after midnight is not recorded for tonight's dose. */
const LastNightsDoses = ({ plan, today, now }) => {
  const doses = listDoses(plan, addDays(today, -1), today).filter(
    dose => -getMinutesUntil(dose, now) <= MAX_AGE_MINUTES,
  );
  return (
    doses.length > 0 && (
      <>
        <SectionTitle>Last night</SectionTitle>
        <DoseList doses={doses} records={plan.records} now={now} isPastDay />
      </>
    )
  );
};

export default LastNightsDoses;
