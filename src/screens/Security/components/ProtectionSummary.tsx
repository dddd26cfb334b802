import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import { useTranslation } from 'react-i18next';
import { Card, IconBadge, ListRow, ProgressBar } from '@/components';
import type { Schemas } from '@/core/api';
import { useSecurityStatus } from '@/core/query/security';
import { usePreferences } from '@/stores';

export function ProtectionSummary({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation();
  const hasAllowlist = useSecurityStatus().data?.allowlistEnabled ?? false;
  const hasAppLock = usePreferences((preferences) => preferences.appLockTimeoutMs !== null);

  const protections = [user.emailConfirmed, user.twoFactorEnabled, hasAppLock, hasAllowlist];
  const enabledCount = protections.filter(Boolean).length;
  const isComplete = enabledCount === protections.length;
  const tone = isComplete ? 'up' : 'brand';
  const progressLabel = t('security.summary.progress', {
    enabled: enabledCount,
    total: protections.length,
  });

  return (
    <Card padding="rows" className="gap-1 pb-4 pt-1.5">
      <ListRow
        leading={<IconBadge icon={isComplete ? ShieldCheck : ShieldHalf} tone={tone} />}
        title={t(isComplete ? 'security.summary.complete' : 'security.summary.incomplete')}
        subtitle={progressLabel}
      />
      <ProgressBar progress={enabledCount / protections.length} label={progressLabel} tone={tone} />
    </Card>
  );
}
