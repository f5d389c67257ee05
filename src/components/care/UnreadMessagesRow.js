import { useOpenRoute } from '../../hooks/useOpenRoute';
import { formatCount } from '../../utils/text';
import { ListRow } from '../common';

const UnreadMessagesRow = ({ count }) => {
  const openRoute = useOpenRoute();
  return (
    <ListRow
      icon="message-text-outline"
      tone="bloodOxygen"
      title={formatCount(count, 'new message')}
      subtitle="From your care team"
      onPress={() => openRoute('Care', { section: 'chat' })}
    />
  );
};

export default UnreadMessagesRow;
