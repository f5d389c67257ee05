import { useDisplay } from '../../theme';

const COMPACT_WIDTH = 385;

/** Whether Home needs its shorter texts to fit the width. */
export const useIsCompact = () => {
  const { width, fontScale } = useDisplay();
  return width / fontScale < COMPACT_WIDTH;
};
