import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMediaUrl } from '../../data/media/useMediaUrl';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/tokens';
import { MediaThumbnail } from '../media/MediaThumbnail';
import type { DisplayedMessage } from './buildChatRows';
import { useChat } from './ChatContext';
import { LinkedText } from './LinkedText';

interface MessageBubbleProps {
  message: DisplayedMessage;
  isOwnSide: boolean;
  hasTail: boolean;
}

function MessageImage({ message: { imageKey, localImageUri } }: { message: DisplayedMessage }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { viewImage } = useChat();
  const url = useMediaUrl(imageKey) ?? localImageUri;
  return (
    <Touchable
      aria-label={t('chat.openPhoto')}
      disabled={imageKey === null}
      onPress={() => imageKey !== null && viewImage(imageKey)}
      style={styles.image}
    >
      <MediaThumbnail kind="image" url={url} />
    </Touchable>
  );
}

function MessageText({
  message: { body, originKind },
  isOwnSide,
}: Omit<MessageBubbleProps, 'hasTail'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selectText, copyText } = useChat();
  return (
    // Not one accessible element, so that a screen reader reaches the links. It copies through the action.
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onLongPress={() => selectText(body)}
      style={styles.text}
    >
      {originKind && (
        <Text variant="micro" weight="bold" color={isOwnSide ? 'onAccent' : 'offer'}>
          {t(`chat.originLabel.${originKind}`)}
        </Text>
      )}
      <LinkedText
        text={body}
        color={isOwnSide ? 'onAccent' : 'text'}
        accessibilityActions={[{ name: 'copy', label: t('chat.copy') }]}
        onAccessibilityAction={() => copyText(body)}
      />
    </Touchable>
  );
}

export function MessageBubble({ message, isOwnSide, hasTail }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tailStyle = hasTail && (isOwnSide ? styles.ownTail : styles.counterpartTail);

  if (message.isDeleted) {
    return (
      <View style={[styles.bubble, styles.deleted, styles.text, tailStyle]}>
        <Text color="muted">{t('chat.deletedMessage')}</Text>
      </View>
    );
  }
  const hasImage = message.imageKey !== null || message.localImageUri !== undefined;
  const hasText = message.body !== '';
  return (
    <View style={[styles.bubble, isOwnSide && hasText ? styles.own : styles.counterpart, tailStyle]}>
      {hasImage && <MessageImage message={message} />}
      {hasText && <MessageText message={message} isOwnSide={isOwnSide} />}
    </View>
  );
}

const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 5;
/** Fixed, so that a row keeps its height when its image loads. */
const IMAGE_SIZE = 192;

const useStyles = createStyleHook((colors) => ({
  bubble: { flexShrink: 1, maxWidth: '76%', borderRadius: BUBBLE_RADIUS, overflow: 'hidden' },
  own: { backgroundColor: colors.accent },
  counterpart: { backgroundColor: colors.surface },
  deleted: { borderWidth: 1, borderColor: colors.border },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  counterpartTail: { borderBottomLeftRadius: TAIL_RADIUS },
  text: { gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: 10 },
  image: { minWidth: IMAGE_SIZE, height: IMAGE_SIZE },
}));
