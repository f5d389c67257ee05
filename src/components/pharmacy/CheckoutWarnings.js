import { useFormatMoney } from '../../hooks/useConfig';
import { formatList } from '../../utils/text';
import { Notice } from '../common';

const describeSharedIngredient = ({
  ingredient,
  itemNames,
  currentMedicineNames,
}) => {
  const names = [
    ...itemNames,
    ...currentMedicineNames.map(name => `your ${name}`),
  ];
  return `${formatList(names)} ${names.length > 2 ? 'all' : 'both'} contain ${ingredient}. Ask your doctor before taking them together.`;
};

/** What the patient should know before paying. None of it blocks the order. */
const CheckoutWarnings = ({
  lines,
  allergyMatches = [],
  sharedIngredients = [],
}) => {
  const formatMoney = useFormatMoney();
  return (
    <>
      {allergyMatches.map(({ allergy, ingredient, itemName }) => (
        <Notice
          key={[allergy, ingredient, itemName].join()}
          tone="danger"
          role="alert"
          title={`Check your allergy: ${allergy}`}
          message={`${itemName} contains ${ingredient}, which may cause the same reaction. Ask your doctor or a pharmacist before you take it.`}
        />
      ))}
      {sharedIngredients.map(shared => (
        <Notice
          key={shared.ingredient}
          icon="pill-multiple"
          title="Risk of a double dose"
          message={describeSharedIngredient(shared)}
        />
      ))}
      {lines
        .filter(line => line.previousPrice)
        .map(({ drug, previousPrice }) => (
          <Notice
            key={drug.id}
            icon="tag-outline"
            title={`The price has gone ${drug.price > previousPrice ? 'up' : 'down'}`}
            message={`${drug.displayName} is now ${formatMoney(drug.price)} a pack. It was ${formatMoney(previousPrice)} when you added it.`}
          />
        ))}
    </>
  );
};

export default CheckoutWarnings;
