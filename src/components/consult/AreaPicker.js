import { useState } from 'react';
import { colors, useDisplay } from '../../theme';
import { AppText, ListRow, RowGroup, Sheet } from '../common';
import AreaGrid from './AreaGrid';

/** The area grid. With large text it moves into a sheet, so that the doctors stay in view. */
const AreaPicker = ({ value, onChange }) => {
  const { isNarrow } = useDisplay();
  const [isOpen, setIsOpen] = useState(false);
  if (!isNarrow) {
    return <AreaGrid value={value} onChange={onChange} />;
  }

  const handleChange = area => {
    setIsOpen(false);
    onChange(area);
  };

  return (
    <>
      <RowGroup>
        <ListRow
          icon={value.icon}
          tone={value.tone}
          title={value.label}
          onPress={() => setIsOpen(true)}
        >
          <AppText variant="caption" weight="medium" color={colors.primary}>
            Change subject
          </AppText>
        </ListRow>
      </RowGroup>
      <Sheet
        visible={isOpen}
        title="What is it about?"
        onClose={() => setIsOpen(false)}
      >
        <AreaGrid value={value} onChange={handleChange} />
      </Sheet>
    </>
  );
};

export default AreaPicker;
