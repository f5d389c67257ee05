import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { colors, useDisplay } from '../../theme';

const LARGE_MODE_SCALE = 1.25;

/** A decorative Material Design icon, hidden from screen readers. It grows in large mode. */
const Icon = ({ name, size = 24, color = colors.text, style }) => {
  const { isLarge } = useDisplay();
  return (
    <MaterialDesignIcons
      name={name}
      size={isLarge ? size * LARGE_MODE_SCALE : size}
      color={color}
      style={style}
      aria-hidden
    />
  );
};

export default Icon;
