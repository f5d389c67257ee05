import { formatDateTime } from '../../utils/dates';
import { formatCount, formatList } from '../../utils/text';
import { AppText, Card, StatusPill } from '../common';

/** What the patient wrote and attached when she opened the consultation. */
const ComplaintCard = ({ consultation }) => {
  const { complaint, includeHealthSummary, openedAt, recordIds } = consultation;
  const attachments = [
    includeHealthSummary && 'Health summary',
    recordIds.length > 0 && formatCount(recordIds.length, 'record'),
  ].filter(Boolean);
  return (
    <Card>
      <AppText variant="caption">
        Your request · {formatDateTime(openedAt)}
      </AppText>
      <AppText>{complaint}</AppText>
      {attachments.length > 0 && (
        <StatusPill
          icon="paperclip"
          tone="neutral"
          label={formatList(attachments)}
        />
      )}
    </Card>
  );
};

export default ComplaintCard;
