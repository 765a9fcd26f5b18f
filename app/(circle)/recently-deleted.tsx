export { RecentlyDeletedScreen as default } from '@/components/circleSettings/RecentlyDeletedScreen';
