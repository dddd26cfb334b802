import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, EmptyState } from '@/components';
import { useChatComposerStore } from '@/stores/chatQueue';

const TOPICS = ['deposit', 'card', 'verification'] as const;

/** Shown before the first message. A topic fills the composer, where the user can add to it. */
export function ChatIntro() {
  const { t } = useTranslation();
  const hasDraft = useChatComposerStore((state) => state.text !== '');

  return (
    <>
      <EmptyState
        icon={MessagesSquare}
        title={t('support.empty.title')}
        message={t('support.empty.message')}
      />
      {!hasDraft && (
        <View className="items-center gap-3 px-gutter pb-2">
          {TOPICS.map((topic) => {
            const text = t(`support.topics.${topic}`);
            return (
              <Chip
                key={topic}
                label={text}
                onPress={() => useChatComposerStore.setState({ text })}
              />
            );
          })}
        </View>
      )}
    </>
  );
}
