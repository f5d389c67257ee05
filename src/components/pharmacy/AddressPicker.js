import { useState } from 'react';
import { formatAddress } from '../../content/pharmacy';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { Button, ChoiceRow, ListRow, RowGroup, Sheet } from '../common';

/** Shows the delivery `address`, and opens a sheet to choose another or add one. */
const AddressPicker = ({ addresses, address, onSelect, disabled }) => {
  const openRoute = useOpenRoute();
  const [isOpen, setIsOpen] = useState(false);

  const handleAdd = () => {
    setIsOpen(false);
    openRoute('AddressForm', { returnTo: 'Checkout' });
  };

  const handleSelect = addressId => {
    setIsOpen(false);
    onSelect(addressId);
  };

  if (!address) {
    return (
      <RowGroup status="warning">
        <ListRow
          icon="map-marker-plus-outline"
          tone="accent"
          title="Add a delivery address"
          subtitle="Where should we bring your medicines?"
          onPress={handleAdd}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="map-marker-outline"
          title={address.recipient}
          subtitle={formatAddress(address)}
          accessibilityHint="Changes the delivery address"
          disabled={disabled}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        visible={isOpen}
        title="Deliver to"
        onClose={() => setIsOpen(false)}
      >
        <RowGroup role="radiogroup" aria-label="Delivery address">
          {addresses.map(option => (
            <ChoiceRow
              key={option.id}
              role="radio"
              title={option.recipient}
              subtitle={formatAddress(option)}
              checked={option.id === address.id}
              onPress={() => handleSelect(option.id)}
            />
          ))}
        </RowGroup>
        <Button
          variant="outline"
          icon="plus"
          label="Add an address"
          onPress={handleAdd}
        />
      </Sheet>
    </>
  );
};

export default AddressPicker;
