export { DatesScreen as default } from '@/components/dates/list/DatesScreen';
