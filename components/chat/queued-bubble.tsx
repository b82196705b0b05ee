import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { getDraftFileOptions } from '@/hooks/draft-files';
import { recheckConnection } from '@/services/connection';
import {
  dequeueMessage,
  retryMessages,
  type QueuedMessage,
  type QueuedPicture,
} from '@/store/unsent-messages';
import { Bubble, BubbleText, getPictureStyle, OVER_PICTURE } from './bubble';

function PicturePreview({ picture }: { picture: QueuedPicture }): ReactNode {
  const { t } = useTranslation();
  const uri = useQuery(getDraftFileOptions(picture.fileKey)).data;
  return (
    <Image
      source={uri}
      recyclingKey={picture.fileKey}
      accessibilityLabel={t('chat.photo')}
      style={getPictureStyle(picture)}
    />
  );
}

export function QueuedBubble({ message }: { message: QueuedMessage }): ReactNode {
  const { t } = useTranslation();
  const userId = useMe().user.id;
  const { clientId, body, picture, createdAt, failure } = message;

  function retrySending(): void {
    recheckConnection();
    retryMessages(userId, clientId);
  }

  return (
    <>
      <Bubble isOwn hasPicture={picture !== undefined}>
        {picture && <PicturePreview picture={picture} />}
        <View style={!body && OVER_PICTURE}>
          <BubbleText text={body} createdAt={createdAt} status={failure ? 'failed' : 'sending'} />
        </View>
      </Bubble>
      {failure && (
        <View style={styles.failure}>
          <Text role="alert" variant="caption" tone="error" style={styles.reason}>
            {t(failure.code === 'file_missing' ? 'outbox.fileMissing' : `failures.${failure.code}`)}
          </Text>
          <View style={styles.actions}>
            <Button
              look="text"
              label={t('common.delete')}
              onPress={() => dequeueMessage(userId, message)}
            />
            <Button look="text" icon="refresh" label={t('common.retry')} onPress={retrySending} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '100%', alignItems: 'flex-end' },
  reason: { textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
