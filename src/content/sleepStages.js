import { colors } from '../theme';

/** From the deepest stage to waking. */
export const SLEEP_STAGES = {
  deep: {
    label: 'Deep',
    color: colors.sleepDeep,
    description: 'Deep sleep is when the body rests most.',
  },
  light: {
    label: 'Light',
    color: colors.sleepLight,
    description: 'Light sleep fills most of a night.',
  },
  rem: {
    label: 'REM',
    color: colors.sleepRem,
    description: 'REM sleep is when most dreaming happens.',
  },
  awake: {
    label: 'Awake',
    color: colors.sleepAwake,
    description: 'Time awake isn’t counted as sleep.',
  },
};
