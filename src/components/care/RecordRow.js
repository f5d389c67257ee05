import {
  getRecordTitle,
  listRecordFacts,
  RECORD_TYPES,
} from '../../content/records';
import { ChoiceRow, ListRow } from '../common';

/** A record in a list. It is a checkbox when `checked` is a boolean. */
const RecordRow = ({ record, ...rowProps }) => {
  const { icon, tone } = RECORD_TYPES[record.type];
  const Row = rowProps.checked === undefined ? ListRow : ChoiceRow;
  return (
    <Row
      icon={icon}
      tone={tone}
      title={getRecordTitle(record)}
      subtitle={listRecordFacts(record).join('\u00a0· ')}
      {...rowProps}
    />
  );
};

export default RecordRow;
