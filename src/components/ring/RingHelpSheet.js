import { RING_HELP_STEPS } from '../../content/ring';
import { Button, ListRow, RowGroup, Sheet } from '../common';

const RingHelpSheet = ({ visible, onClose, onSearchAgain }) => (
  <Sheet visible={visible} title="Can’t see your ring?" onClose={onClose}>
    <RowGroup>
      {RING_HELP_STEPS.map(({ icon, title, text }) => (
        <ListRow key={title} icon={icon} title={title} subtitle={text} />
      ))}
    </RowGroup>
    <Button label="Search again" icon="refresh" onPress={onSearchAgain} />
  </Sheet>
);

export default RingHelpSheet;
