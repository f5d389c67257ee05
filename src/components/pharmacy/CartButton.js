import { useSelector } from 'react-redux';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { selectCartLines } from '../../store/cartSlice';
import { IconButton } from '../common';

const CartButton = () => {
  const openRoute = useOpenRoute();
  const lineCount = useSelector(selectCartLines).length;
  return (
    <IconButton
      icon="cart-outline"
      label="Cart"
      badgeCount={lineCount}
      onPress={() => openRoute('Cart')}
    />
  );
};

export default CartButton;
