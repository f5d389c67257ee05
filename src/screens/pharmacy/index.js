import AddressesScreen from './AddressesScreen';
import AddressFormScreen from './AddressFormScreen';
import CartScreen from './CartScreen';
import CheckoutScreen from './CheckoutScreen';
import DrugDetailScreen from './DrugDetailScreen';
import OrdersScreen from './OrdersScreen';
import OrderStatusScreen from './OrderStatusScreen';
import PharmacyEffects from './PharmacyEffects';
import PharmacyScreen from './PharmacyScreen';

export default {
  tab: PharmacyScreen,
  screens: {
    Addresses: AddressesScreen,
    AddressForm: AddressFormScreen,
    Cart: CartScreen,
    Checkout: CheckoutScreen,
    DrugDetail: DrugDetailScreen,
    Orders: OrdersScreen,
    OrderStatus: OrderStatusScreen,
  },
  notificationTargets: {
    order: ({ orderId }) => ({ name: 'OrderStatus', params: { orderId } }),
  },
  Effects: PharmacyEffects,
};
