import { colors } from '../../theme';
import { AppText, Card, ListRow, RowGroup, SectionTitle } from '../common';

const HealthSummarySection = ({ section: { title, entries, emptyText } }) => (
  <>
    <SectionTitle>{title}</SectionTitle>
    {entries.length === 0 ? (
      <Card>
        <AppText color={colors.textSecondary}>{emptyText}</AppText>
      </Card>
    ) : (
      <RowGroup>
        {entries.map(({ label, value, detail }, index) => (
          <ListRow key={index} title={label}>
            {value ? <AppText>{value}</AppText> : null}
            {detail ? <AppText variant="caption">{detail}</AppText> : null}
          </ListRow>
        ))}
      </RowGroup>
    )}
  </>
);

export default HealthSummarySection;
