import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. This reports the page's `--font-scale`
 * variable after each resize instead, so that screenshots show the layouts for large text.
 */
export function trackFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.style.getPropertyValue('--font-scale') || 1);
  });
}
