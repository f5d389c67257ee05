import { ListRow, RowGroup } from '../common';

const TipList = ({ tips }) => (
  <RowGroup>
    {tips.map(({ icon, title, text }) => (
      <ListRow key={title} icon={icon} title={title} subtitle={text} />
    ))}
  </RowGroup>
);

export default TipList;
