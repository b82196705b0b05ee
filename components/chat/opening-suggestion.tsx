import type { Thread } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { themedStyles } from '@/contexts/theme';
import { useConversations } from '@/hooks/conversations';
import { setMessageDraft, useMessageDraft } from '@/store/unsent-messages';
import { findOpeningText } from '@/utils/conversations';
import { itemsOf } from '@/utils/pages';

/** Copies an earlier opening message into the send box, for a band that writes to many venues. */
export function OpeningSuggestion({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useMe().user.id;
  const draft = useMessageDraft(userId, thread.id);
  const text = findOpeningText(itemsOf(useConversations().data), thread, userId);
  if (!text || draft) return null;

  return (
    <Row
      leading={<Icon name="content-copy" tone="primary" />}
      title={t('chat.reuseOpening')}
      detail={text}
      onPress={() => setMessageDraft(userId, thread.id, text)}
      style={styles.suggestion}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  suggestion: { borderRadius: radius.lg, backgroundColor: colors.container },
}));
