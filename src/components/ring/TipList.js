import { ListRow, RowGroup } from '../common';

const TipList = ({ tips }) => (
  <RowGroup>
    {tips.map(({ icon, title, message }) => (
      <ListRow key={title} icon={icon} title={title} subtitle={message} />
    ))}
  </RowGroup>
);

export default TipList;
