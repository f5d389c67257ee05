import { Chip, ChipGroup } from '../common';

const CategoryChips = ({ categories, selectedName, onSelect }) =>
  categories.length > 0 && (
    <ChipGroup scroll>
      <Chip
        label="All"
        selected={!selectedName}
        onPress={() => onSelect(undefined)}
      />
      {categories.map(({ name, label }) => (
        <Chip
          key={name}
          label={label}
          selected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipGroup>
  );

export default CategoryChips;
