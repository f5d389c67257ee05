import { useOpenRoute } from '../../hooks/useOpenRoute';
import { formatAge } from '../../utils/dates';
import { getFirstName } from '../../utils/text';
import { ListRow } from '../common';

/** @param {{encouragement: import('../../api/schema').Encouragement}} props */
const EncouragementRow = ({ encouragement }) => {
  const openRoute = useOpenRoute();
  return (
    <ListRow
      icon="heart-outline"
      tone="heartRate"
      title={`${getFirstName(encouragement.senderName)}: “${encouragement.text}”`}
      subtitle={`Family · ${formatAge(encouragement.at)}`}
      onPress={() => openRoute('Encouragements')}
    />
  );
};

export default EncouragementRow;
