import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewsletterScreen } from '@/components/newsletters/NewsletterScreen';

export default function NewsletterRoute(): ReactElement {
  const { newsletterId } = useLocalSearchParams<{ newsletterId: string }>();
  return <NewsletterScreen newsletterId={newsletterId} />;
}
