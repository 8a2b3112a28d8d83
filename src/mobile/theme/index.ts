export * from './metrics';
export { memberColour, tones, type ColourName, type Tone } from './palette';
export { makeStyles, usePalette, useScheme } from './scheme';
export { typeScale } from './typeScale';
