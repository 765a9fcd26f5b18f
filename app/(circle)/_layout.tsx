export { CircleNavigator as default } from '@/components/navigation/CircleNavigator';

// Puts the tabs under a screen that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };
