export { CircleSettingsScreen as default } from '@/components/circleSettings/CircleSettingsScreen';
