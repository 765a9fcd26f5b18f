export { NewsletterArchiveScreen as default } from '@/components/newsletters/NewsletterArchiveScreen';
