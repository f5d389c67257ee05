import { useDisplay } from '../../theme';
import { ListRow } from '../common';

/** Whether `name` has a word such as "Hydrochlorothiazide", which needs most of a row's width. */
export const hasLongWord = name => /\S{13}/.test(name);

/** A `ListRow` titled with a medicine's name. On a narrow screen, decoration gives way to the name. */
const MedicineNameRow = ({ icon, ...rowProps }) => {
  const { isNarrow, isVeryNarrow } = useDisplay();
  const hidesChevron = isVeryNarrow && hasLongWord(rowProps.title);
  return (
    <ListRow
      icon={!isNarrow && icon}
      {...(hidesChevron && { showChevron: false })}
      {...rowProps}
    />
  );
};

export default MedicineNameRow;
