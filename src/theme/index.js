export { DisplayProvider, useDisplay } from './display';
export { colors, radii, shadows, spacing, textVariants, tones } from './tokens';
