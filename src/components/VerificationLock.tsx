import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/core/query/user';
import { joinClasses } from '@/utils';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

const marks = {
  none: { icon: ShieldCheck, tone: 'brand' },
  pending: { icon: Clock, tone: 'warning' },
  rejected: { icon: ShieldAlert, tone: 'down' },
  frozen: { icon: Snowflake, tone: 'down' },
} as const;

interface VerificationLockProps {
  /** A one-row card, for a screen whose other content stays usable. */
  compact?: boolean;
  className?: string;
}

/** Says why money actions are locked, and leads on. It renders nothing when they are not. */
export function VerificationLock({ compact = false, className }: VerificationLockProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser().data;
  const reason = user?.status === 'frozen' ? 'frozen' : user?.kycStatus;
  if (reason === undefined || reason === 'approved') return null;

  const title = t(`components.lock.${reason}.title`);
  const message = t(`components.lock.${reason}.message`);
  const action = {
    label: t(`components.lock.${reason}.action`),
    onPress: () => navigation.navigate(reason === 'frozen' ? 'Support' : 'VerifyIdentity'),
  };

  if (compact) {
    return (
      <Card padding="details" className={className}>
        <ListRow
          leading={<IconBadge {...marks[reason]} />}
          title={title}
          subtitle={message}
          chevron
          onPress={action.onPress}
        />
      </Card>
    );
  }
  return (
    <EmptyState
      {...marks[reason]}
      title={title}
      message={message}
      action={action}
      className={joinClasses('grow', className)}
    />
  );
}
