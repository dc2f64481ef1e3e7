import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { getErrorMessage } from '../utils/errorMessage';

/** Returns a function that explains a failed request in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { toast } = useServices();
  return error => toast.showMessage(getErrorMessage(error, t));
}
