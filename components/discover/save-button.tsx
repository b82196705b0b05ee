import type { ProfileSummary } from '@tarima/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useIsSaved, useSetSaved } from '@/hooks/saved-places';
import { toast } from '@/store/toasts';

interface SaveButtonProps extends Pick<ComponentProps<typeof IconButton>, 'look' | 'tone'> {
  profile: Pick<ProfileSummary, 'id' | 'display_name'>;
  /** For a list from which the profile vanishes, and this button with it. */
  offersUndo?: boolean;
}

export function SaveButton({
  profile,
  look,
  tone,
  offersUndo = false,
}: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const { id, display_name: name } = profile;
  const isSaved = useIsSaved(id);
  const setSaved = useSetSaved();

  function toggle(): void {
    setSaved({ id, saved: !isSaved });
    if (!isSaved || !offersUndo) return;
    toast.info(t('saved.removed', { name }), {
      action: {
        label: t('saved.undo'),
        onClick() {
          setSaved({ id, saved: true });
        },
      },
    });
  }

  return (
    <IconButton
      look={look}
      icon={isSaved ? 'bookmark' : 'bookmark-border'}
      tone={isSaved && !look ? 'primary' : tone}
      label={t(isSaved ? 'saved.remove' : 'saved.add', { name })}
      onPress={toggle}
    />
  );
}
