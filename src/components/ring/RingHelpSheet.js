import { RING_HELP_STEPS } from '../../content/ring';
import { Button, Sheet } from '../common';
import TipList from './TipList';

const RingHelpSheet = ({ visible, onClose, onSearchAgain }) => (
  <Sheet visible={visible} title="Can’t see your ring?" onClose={onClose}>
    <TipList tips={RING_HELP_STEPS} />
    <Button label="Search again" icon="refresh" onPress={onSearchAgain} />
  </Sheet>
);

export default RingHelpSheet;
