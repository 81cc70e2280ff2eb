export { colorsByScheme, type Colors, type ColorScheme } from './colors';
export { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export { getToneColors, type Tone } from './tones';
export { fontFamilies, textStyles, type FontWeight, type TextVariant } from './typography';
