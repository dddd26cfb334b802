import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import { localizeErrorText } from '@/core/api';
import type { ChatMessage } from '@/core/query/support';
import { useIsOffline } from '@/stores';
import { type QueuedMessage, removeQueuedMessage, retryQueuedMessage } from '@/stores/chatQueue';
import { joinClasses } from '@/utils';
import { ChatImage, StoredImage } from './ChatImage';

const variants = {
  user: { alignment: 'items-end self-end', background: 'bg-brand', tone: 'on-brand' },
  queued: { alignment: 'items-end self-end', background: 'bg-brand/[0.16]', tone: 'text' },
  agent: { alignment: 'items-start self-start', background: 'bg-raised', tone: 'text' },
} as const;

interface BubbleProps {
  variant: keyof typeof variants;
  text: string;
  image: ReactNode;
}

function Bubble({ variant, text, image }: BubbleProps) {
  const { t } = useTranslation();
  const { alignment, background, tone } = variants[variant];

  return (
    <View className={joinClasses('mt-2.5 max-w-[82%] gap-1', alignment)}>
      {image}
      {text !== '' && (
        <View className={joinClasses('max-w-full rounded-[18px] px-3.5 py-2.5', background)}>
          <Text
            selectable
            tone={tone}
            aria-label={t(variant === 'agent' ? 'support.fromAgent' : 'support.fromUser', { text })}
          >
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

export function StoredBubble({ message }: { message: ChatMessage }) {
  return (
    <Bubble
      variant={message.sender}
      text={message.text}
      image={message.attachmentUrl !== null && <StoredImage message={message} />}
    />
  );
}

export function QueuedBubble({ message, isLast }: { message: QueuedMessage; isLast: boolean }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <View className="items-end gap-1.5">
      <Bubble
        variant="queued"
        text={message.text}
        image={message.photo && <ChatImage uri={message.photo.uri} aspectRatio={1} />}
      />
      {message.error ? (
        <>
          <Text role="alert" variant="caption" tone="down" className="text-right">
            {t('support.queue.failed', { reason: localizeErrorText(message.error) })}
          </Text>
          <View className="flex-row gap-2">
            <Button
              variant="danger"
              size="small"
              label={t('support.queue.delete')}
              onPress={() => removeQueuedMessage(message.clientId)}
            />
            <Button
              variant="secondary"
              size="small"
              label={t('support.retry')}
              onPress={() => retryQueuedMessage(message.clientId)}
            />
          </View>
        </>
      ) : (
        isLast && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Clock} size={13} tone="muted" />
            <Text variant="caption" tone="muted" className="shrink">
              {t(isOffline ? 'support.queue.offline' : 'support.queue.sending')}
            </Text>
          </View>
        )
      )}
    </View>
  );
}
