import { check, cleanText, MESSAGE_LIMITS, newMessageSchema, textLength } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureSourceSheet } from '@/components/form/picture-source-sheet';
import { SendRow } from '@/components/form/send-row';
import { IconButton, Text } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { useNotificationPermission } from '@/hooks/device-notifications';
import { useOverlay } from '@/hooks/use-overlay';
import { usePicturePicker } from '@/hooks/use-picture-picker';
import { problemText } from '@/services/failure-text';
import type { LocalPicture } from '@/services/media';
import { toast } from '@/store/toasts';
import {
  enqueuePicture,
  enqueueText,
  setMessageDraft,
  useMessageDraft,
} from '@/store/unsent-messages';
import { dotted } from '@/utils/formats';

const MAX_PICTURES_PER_PICK = 10;

export function SendBox({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const userId = useMe().user.id;
  const draft = useMessageDraft(userId, conversationId);
  const sourceSheet = useOverlay();
  const permission = useNotificationPermission();
  const picker = usePicturePicker(MAX_PICTURES_PER_PICK, sendPictures);

  const body = cleanText(draft);
  const validation = check(newMessageSchema, { conversation_id: conversationId, body });
  const problem = body && !validation.ok ? validation.fields.body : undefined;

  async function sendPictures(pictures: LocalPicture[]): Promise<void> {
    try {
      for (const picture of pictures) await enqueuePicture(userId, conversationId, picture);
    } catch {
      toast.error(t('composer.media.notStored'));
    }
  }

  function sendText(): void {
    enqueueText(userId, conversationId, body);
    setMessageDraft(userId, conversationId, '');
    // The member now expects a reply, so the system's prompt needs no explanation.
    permission.requestOnce();
  }

  return (
    <>
      {problem && (
        <Text role="alert" variant="caption" tone="error" centered>
          {dotted(problemText(problem), `${textLength(body)}/${MESSAGE_LIMITS.body}`)}
        </Text>
      )}
      <SendRow
        aria-label={t('chat.input')}
        placeholder={t('chat.placeholder')}
        value={draft}
        onChangeText={(text) => setMessageDraft(userId, conversationId, text)}
        invalid={problem !== undefined}
        trailing={
          <IconButton
            icon="add-photo-alternate"
            tone="muted"
            label={t('chat.attach')}
            disabled={picker.isBusy}
            onPress={sourceSheet.open}
          />
        }
        canSend={validation.ok}
        onSend={sendText}
      />
      <PictureSourceSheet overlay={sourceSheet} title={t('chat.attach')} onChoose={picker.pick} />
    </>
  );
}
