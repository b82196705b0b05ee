import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { recheckConnection } from '@/services/connection';
import { dequeueMessage, retryMessages, type QueuedMessage } from '@/store/unsent-messages';
import { Bubble, BubbleText, getPictureStyle, OVER_PICTURE } from './bubble';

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
        {picture && (
          <Image
            source={picture.uri}
            recyclingKey={clientId}
            accessibilityLabel={t('chat.photo')}
            style={getPictureStyle(picture)}
          />
        )}
        <View style={!body && OVER_PICTURE}>
          <BubbleText text={body} createdAt={createdAt} status={failure ? 'failed' : 'sending'} />
        </View>
      </Bubble>
      {failure && (
        <View style={styles.failure}>
          <Text role="alert" variant="caption" tone="error" style={styles.reason}>
            {t(`failures.${failure.code}`)}
          </Text>
          <View style={styles.actions}>
            <Button
              look="text"
              label={t('common.delete')}
              onPress={() => dequeueMessage(userId, clientId)}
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
