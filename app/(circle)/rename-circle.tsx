export { RenameCircleScreen as default } from '@/components/circleSettings/RenameCircleScreen';
