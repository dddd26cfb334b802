import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, IconBadge, ListRow, PageIntro, Screen } from '@/components';
import type { Kyc } from '@/core/query/kyc';

const REQUIREMENTS = [
  { step: 'details', icon: UserRound },
  { step: 'idPhoto', icon: IdCard },
  { step: 'selfie', icon: ScanFace },
] as const;

export function IntroStep({ kyc, onContinue }: { kyc: Kyc; onContinue: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRejected = kyc.status === 'rejected';
  const section = isRejected ? 'rejected' : 'intro';

  return (
    <Screen
      title={t('verification.title')}
      className="gap-4 pt-3"
      footer={
        <>
          <Button
            label={t(isRejected ? 'verification.rejected.resubmit' : 'verification.intro.start')}
            onPress={onContinue}
          />
          <Button
            label={t('verification.intro.later')}
            variant="ghost"
            size="medium"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <PageIntro
        title={t(`verification.${section}.title`)}
        message={t(`verification.${section}.message`)}
      />
      {isRejected && kyc.rejectionReason ? (
        <Banner tone="down" message={kyc.rejectionReason} />
      ) : null}
      <Card padding="details">
        {REQUIREMENTS.map(({ step, icon }) => (
          <ListRow
            key={step}
            leading={<IconBadge icon={icon} tone="brand" />}
            title={t(`verification.${step}.title`)}
            subtitle={t(`verification.intro.${step}Hint`)}
          />
        ))}
      </Card>
      <Banner tone="muted" icon={Lock} message={t('verification.intro.privacy')} />
    </Screen>
  );
}
