import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components';
import type { ChatThread } from '@/core/query/support';
import { joinClasses } from '@/utils';

export function ThreadStatus({ thread, onEnd }: { thread: ChatThread; onEnd: () => void }) {
  const { t } = useTranslation();
  const hasAgent = thread.agentId !== null;

  return (
    <View className="flex-row items-center gap-2 border-b border-border pb-1.5 pl-gutter pr-2">
      <View
        className={joinClasses('h-2 w-2 rounded-full', hasAgent ? 'bg-up' : 'bg-warning-fill')}
      />
      <Text variant="label" tone="muted" aria-live="polite" className="flex-1">
        {t(hasAgent ? 'support.status.withAgent' : 'support.status.waiting')}
      </Text>
      <Button variant="ghost" size="small" label={t('support.end.action')} onPress={onEnd} />
    </View>
  );
}
