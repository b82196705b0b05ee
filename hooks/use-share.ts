import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import type { Shareable } from '@/services/sharing';
import { toast } from '@/store/toasts';

export function useShare(): (page: Shareable) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return (page) => {
    sharing.share(page).then(
      (outcome) => outcome === 'copied' && toast.success(t('links.copied')),
      () => toast.error(t('links.notShared')),
    );
  };
}
