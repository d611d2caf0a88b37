import { getErrorMessage } from '../services/error-message';
import { showToast } from '../stores/toast-store';

/** The `onError` of a mutation whose control has no room for a message beside it. */
export function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error), 'error');
}
