import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Banner,
  Chip,
  IconButton,
  LANGUAGE_OPTIONS,
  OptionSheet,
  QueryState,
  Screen,
} from '@/components';
import { useChatThreads } from '@/core/query/support';
import { useUser } from '@/core/query/user';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/locales';
import { useIsOffline } from '@/stores';
import { enqueueMessage, useQueuedMessages } from '@/stores/chatQueue';
import { ChatIntro } from './components/ChatIntro';
import { Composer } from './components/Composer';
import { EndChatSheet } from './components/EndChatSheet';
import { MessageList, MessageListSkeleton } from './components/MessageList';
import { ThreadStatus } from './components/ThreadStatus';

export function SupportScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const userId = useUser().data?.id;
  const isOffline = useIsOffline();
  const threads = useChatThreads();
  const queuedMessages = useQueuedMessages(userId);
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const [sheet, setSheet] = useState<'language' | 'end' | 'endForLanguage' | null>(null);

  const thread = threads.data?.[0];
  const openThread = thread?.status === 'open' ? thread : undefined;
  const appLanguage = LANGUAGES.find((language) => language === i18n.language) ?? 'en';
  const nextLanguage = chosenLanguage ?? thread?.language ?? appLanguage;
  const language = openThread?.language ?? queuedMessages[0]?.language ?? nextLanguage;

  function selectLanguage(selectedLanguage: Language) {
    setChosenLanguage(selectedLanguage);
    if (openThread && openThread.language !== selectedLanguage) setSheet('endForLanguage');
  }

  return (
    <Screen
      title={t('support.title')}
      scroll={false}
      padded={false}
      offlineBanner={false}
      headerRight={
        <>
          {(threads.data?.length ?? 0) > 1 && (
            <IconButton
              icon={History}
              iconSize={20}
              label={t('support.history.title')}
              onPress={() => navigation.navigate('SupportHistory')}
            />
          )}
          <Chip
            icon={Globe}
            label={language.toUpperCase()}
            aria-label={t('support.language.current', { language: LANGUAGE_NAMES[language] })}
            onPress={() => setSheet('language')}
            className="mr-3"
          />
        </>
      }
      footer={
        userId && <Composer onSend={(draft) => enqueueMessage(userId, { ...draft, language })} />
      }
    >
      {isOffline && (
        <Banner icon={WifiOff} message={t('support.offline')} className="mx-gutter my-1" />
      )}
      {openThread && !isOffline && (
        <ThreadStatus thread={openThread} onEnd={() => setSheet('end')} />
      )}
      {thread || queuedMessages.length > 0 ? (
        <MessageList
          thread={thread}
          queuedMessages={queuedMessages}
          closedHint={t('support.closed.startAnother')}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center"
        >
          <QueryState query={threads} skeleton={<MessageListSkeleton />}>
            {() => <ChatIntro />}
          </QueryState>
        </ScrollView>
      )}
      <OptionSheet
        visible={sheet === 'language'}
        title={t('support.language.title')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={selectLanguage}
        onClose={() => setSheet((current) => (current === 'language' ? null : current))}
      />
      {thread && (
        <EndChatSheet
          visible={sheet === 'end' || sheet === 'endForLanguage'}
          threadId={thread.id}
          nextLanguage={sheet === 'endForLanguage' ? nextLanguage : undefined}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
