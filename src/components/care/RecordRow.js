import {
  getRecordTitle,
  listRecordFacts,
  RECORD_TYPES,
} from '../../content/records';
import { useDisplay } from '../../theme';
import { ChoiceRow, ListRow } from '../common';

/** A record in a list. It is a checkbox when `checked` is a boolean. */
const RecordRow = ({ record, ...rowProps }) => {
  const { isTextOnly } = useDisplay();
  const { icon, tone } = RECORD_TYPES[record.type];
  const Row = rowProps.checked === undefined ? ListRow : ChoiceRow;
  return (
    <Row
      icon={icon}
      tone={tone}
      title={getRecordTitle(record)}
      subtitle={listRecordFacts(record).join(isTextOnly ? '\n' : '\u00a0· ')}
      {...rowProps}
    />
  );
};

export default RecordRow;
