import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  StatusPill,
} from '../../components/common';
import { formatAddress } from '../../content/pharmacy';
import { useAddresses } from '../../hooks/useAddresses';
import { spacing } from '../../theme';

const AddressesScreen = ({ navigation }) => {
  const query = useAddresses();
  const handleAdd = () => navigation.navigate('AddressForm');

  return (
    <Screen
      title="Addresses"
      onRefresh={query.refetch}
      footer={
        query.data?.length > 0 && (
          <Button label="Add an address" icon="plus" onPress={handleAdd} />
        )
      }
    >
      <QueryState query={query} errorTitle="We couldn’t load your addresses">
        {addresses =>
          addresses.length === 0 ? (
            <EmptyState
              icon="map-marker-outline"
              title="No address yet"
              message="Tell us where to bring your medicines."
              actionLabel="Add an address"
              actionIcon="plus"
              onAction={handleAdd}
            />
          ) : (
            <RowGroup>
              {addresses.map(address => (
                <ListRow
                  key={address.id}
                  icon="map-marker-outline"
                  title={address.recipient}
                  subtitle={formatAddress(address)}
                  accessibilityHint="Edits this address"
                  onPress={() =>
                    navigation.navigate('AddressForm', { address })
                  }
                >
                  {address.isDefault && (
                    <StatusPill
                      icon="check"
                      label="Usual address"
                      style={styles.pill}
                    />
                  )}
                </ListRow>
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({ pill: { marginTop: spacing.xs } });

export default AddressesScreen;
