import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, Pressable, View } from 'react-native';
import { IconButton, Sheet } from '@/components';
import { type ChatMessage, useChatAttachment } from '@/core/query/support';
import { useTheme } from '@/theme';

const MIN_THUMBNAIL_RATIO = 0.7;
const MAX_THUMBNAIL_RATIO = 2;

function ThumbnailFrame({ aspectRatio, children }: { aspectRatio: number; children: ReactNode }) {
  const ratio = Math.min(Math.max(aspectRatio, MIN_THUMBNAIL_RATIO), MAX_THUMBNAIL_RATIO);
  return (
    <View
      className="w-52 items-center justify-center overflow-hidden rounded-[18px] bg-raised"
      style={{ aspectRatio: ratio }}
    >
      {children}
    </View>
  );
}

/** A thumbnail that opens the whole image. */
export function ChatImage({ uri, aspectRatio }: { uri: string; aspectRatio: number }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <ThumbnailFrame aspectRatio={aspectRatio}>
      <Pressable
        role="button"
        aria-label={t('support.image')}
        onPress={() => setIsOpen(true)}
        className="h-full w-full active:opacity-70"
      >
        <Image source={{ uri }} className="h-full w-full" />
      </Pressable>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)}>
        <Image
          source={{ uri }}
          resizeMode="contain"
          accessibilityLabel={t('support.image')}
          className="w-full rounded-control"
          style={{ aspectRatio }}
        />
      </Sheet>
    </ThumbnailFrame>
  );
}

export function StoredImage({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const attachment = useChatAttachment(message);
  const aspectRatio = (message.attachmentWidth ?? 1) / (message.attachmentHeight ?? 1);

  if (attachment.data) return <ChatImage uri={attachment.data} aspectRatio={aspectRatio} />;
  return (
    <ThumbnailFrame aspectRatio={aspectRatio}>
      {attachment.isFetching ? (
        <ActivityIndicator color={colors.muted} />
      ) : (
        <IconButton
          icon={ImageOff}
          tone="muted"
          label={t('support.reloadImage')}
          onPress={attachment.refetch}
        />
      )}
    </ThumbnailFrame>
  );
}
