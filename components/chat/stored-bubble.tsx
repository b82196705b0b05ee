import type { Message, Picture } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo, Touchable } from '@/components/ui';
import { ATTACHMENT_WIDTH, Bubble, BubbleText, getPictureStyle, OVER_PICTURE } from './bubble';
import { TopicCard } from './topic-card';

interface StoredBubbleProps {
  message: Message;
  isOwn: boolean;
  peerReadSeq: number;
  onOpenMenu: (message: Message) => void;
  onOpenPicture: (picture: Picture) => void;
}

export function StoredBubble({
  message,
  isOwn,
  peerReadSeq,
  onOpenMenu,
  onOpenPicture,
}: StoredBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { about, body, image, seq, created_at } = message;
  const status = seq <= peerReadSeq ? 'read' : 'sent';
  const openMenu = (): void => onOpenMenu(message);

  return (
    <>
      {about && (
        <View style={{ width: ATTACHMENT_WIDTH }}>
          <TopicCard topic={about} />
        </View>
      )}
      <Bubble isOwn={isOwn} hasPicture={image !== null}>
        {image && (
          <Touchable
            aria-label={t('chat.openPhoto')}
            onPress={() => onOpenPicture(image)}
            onLongPress={openMenu}
          >
            <Photo picture={image} size="medium" style={getPictureStyle(image)} />
          </Touchable>
        )}
        <Touchable
          accessibilityHint={t('common.more')}
          onPress={openMenu}
          onLongPress={openMenu}
          style={image && !body && OVER_PICTURE}
        >
          <BubbleText
            text={body || image ? body : t('chat.unavailable')}
            createdAt={created_at}
            status={isOwn ? status : undefined}
          />
        </Touchable>
      </Bubble>
    </>
  );
}
