export { ContactsImportScreen as default } from '@/components/imports/ContactsImportScreen';
