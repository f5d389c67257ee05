import { useDisplay } from '../../theme';

const MIN_ROOMY_WIDTH = 375;

/** Whether the screen is too narrow for two controls beside text. */
export const useIsCompact = () => {
  const { isNarrow, width } = useDisplay();
  return isNarrow || width < MIN_ROOMY_WIDTH;
};
