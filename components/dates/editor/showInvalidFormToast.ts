import { translate } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';

/** The date forms are long, so the field in error may be scrolled out of view. */
export function showInvalidFormToast(): void {
  showToast({ message: translate('common.failures.invalid'), tone: 'error' });
}
