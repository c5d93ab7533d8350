import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web always reports 1. This listener is added before any component's, so they read its value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** Sets the text scale that layouts read from `useWindowDimensions`. It does not resize any text. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  visualViewport?.dispatchEvent(new Event('resize'));
}
