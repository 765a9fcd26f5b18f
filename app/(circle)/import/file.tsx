export { FileImportScreen as default } from '@/components/imports/FileImportScreen';
