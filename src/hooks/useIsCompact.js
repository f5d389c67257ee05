import { useDisplay } from '../theme';

const COMPACT_WIDTH = 385;

/** Whether the screen is narrower than an ordinary phone's, after the system font scale. */
export const useIsCompact = () => {
  const { width, fontScale } = useDisplay();
  return width / fontScale < COMPACT_WIDTH;
};
