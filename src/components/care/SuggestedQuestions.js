import { SUGGESTED_QUESTIONS } from '../../content/managerChat';
import { Chip, ChipGroup } from '../common';

/** Questions that one tap sends: wrapped, or with `scroll` in one line. */
const SuggestedQuestions = ({ scroll, onAsk }) => (
  <ChipGroup scroll={scroll}>
    {SUGGESTED_QUESTIONS.map(question => (
      <Chip key={question} label={question} onPress={() => onAsk(question)} />
    ))}
  </ChipGroup>
);

export default SuggestedQuestions;
