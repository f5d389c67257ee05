import { colors, useDisplay } from '../../theme';
import { AppText, Card, ListRow, RowGroup, SectionTitle } from '../common';

const SECTION_BADGES = {
  conditions: { icon: 'clipboard-pulse-outline', tone: 'primary' },
  allergies: { icon: 'alert-outline', tone: 'danger' },
  medicines: { icon: 'pill', tone: 'accent' },
  ring: { icon: 'circle-double', tone: 'primary' },
  measurements: { icon: 'gauge', tone: 'bloodOxygen' },
  alerts: { icon: 'bell-outline', tone: 'danger' },
};

const HealthSummarySection = ({
  section: { key, title, entries, emptyText },
}) => {
  const { isNarrow } = useDisplay();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {entries.length === 0 ? (
        <Card>
          <AppText color={colors.textSecondary}>{emptyText}</AppText>
        </Card>
      ) : (
        <RowGroup>
          {entries.map(({ label, value, detail }, index) => (
            <ListRow
              key={index}
              title={label}
              {...(!isNarrow && SECTION_BADGES[key])}
            >
              {value ? <AppText>{value}</AppText> : null}
              {detail ? <AppText variant="caption">{detail}</AppText> : null}
            </ListRow>
          ))}
        </RowGroup>
      )}
    </>
  );
};

export default HealthSummarySection;
