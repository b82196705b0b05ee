import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useServices } from '@/contexts/services';
import type { Shareable } from '@/services/sharing';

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
