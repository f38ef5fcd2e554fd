import { showToast } from '@/components/ui/Toast';
import { translateError } from '@/locales/translateError';

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', message: translateError(error) });
}
