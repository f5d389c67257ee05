import { MEASUREMENT_LIMIT_TEXTS } from '../../content/measurementSafety';
import { MEASURES } from '../../content/measures';
import { useAlertLimits } from '../../hooks/useAlerts';
import { formatDate } from '../../utils/dates';
import { AppText, ListRow, RowGroup, SectionTitle } from '../common';

/** The patient's alert limits, and the doctor who set them. */
const AlertLimitsCard = ({ timeZone }) => {
  const { data: limits } = useAlertLimits();
  if (!limits) {
    return null;
  }
  const subtitles = {
    hr: `Over ${limits.hrHigh} bpm at rest, or under ${limits.hrLow}, for 10 minutes`,
    spo2: `Under ${limits.spo2Low}% three times in a row`,
    ...MEASUREMENT_LIMIT_TEXTS,
  };
  return (
    <>
      <SectionTitle>When we alert you</SectionTitle>
      <RowGroup>
        {Object.entries(subtitles).map(([kind, subtitle]) => (
          <ListRow
            key={kind}
            icon={MEASURES[kind].icon}
            tone={MEASURES[kind].tone}
            title={MEASURES[kind].title}
            subtitle={subtitle}
          />
        ))}
        <ListRow
          icon="sync-off"
          tone="accent"
          title="Your ring"
          subtitle="No readings for a whole day"
        />
      </RowGroup>
      <AppText variant="caption" align="center">
        {limits.setAt
          ? `Heart and oxygen limits were set for you by ${limits.setByName ?? 'your doctor'} on ${formatDate(limits.setAt, timeZone)}.`
          : 'These are the standard limits. A doctor can change the heart and oxygen ones during a consultation.'}
      </AppText>
    </>
  );
};

export default AlertLimitsCard;
