import { useOpenRoute } from '../../hooks/useOpenRoute';
import { EmptyState } from '../common';

const EmptyCart = () => {
  const openRoute = useOpenRoute();
  return (
    <EmptyState
      icon="cart-outline"
      title="Your cart is empty"
      message="Medicines that you add will wait for you here."
      actionLabel="Find a medicine"
      actionIcon="magnify"
      onAction={() => openRoute('Pharmacy')}
    />
  );
};

export default EmptyCart;
