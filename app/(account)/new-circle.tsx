export { NewCircleScreen as default } from '@/components/circles/NewCircleScreen';
