import { GRANT_STATUSES } from '../../content/family';
import { formatPhone } from '../../utils/phone';
import { capitalize, formatList } from '../../utils/text';
import { Avatar, IconBadge, ListRow, StatusPill } from '../common';

/** @param {{grant: import('../../api/schema').ShareGrant, subtitle?: string, onPress?: () => void}} props */
const ShareGrantRow = ({
  grant,
  subtitle = capitalize(formatList(grant.scopes)),
  onPress,
}) => (
  <ListRow
    leading={
      grant.viewerName ? (
        <Avatar name={grant.viewerName} size={48} />
      ) : (
        <IconBadge icon="account-outline" tone="accent" size={48} round />
      )
    }
    title={grant.viewerName ?? formatPhone(grant.viewerPhone)}
    subtitle={subtitle}
    onPress={onPress}
  >
    <StatusPill {...(GRANT_STATUSES[grant.state] ?? GRANT_STATUSES.pending)} />
  </ListRow>
);

export default ShareGrantRow;
