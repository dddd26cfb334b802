import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, FeatureHero, IconBadge, ListRow, Screen, Text } from '@/components';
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
      className="gap-3"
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
      <FeatureHero
        icon={isRejected ? ShieldAlert : ShieldCheck}
        satelliteIcons={REQUIREMENTS.map(({ icon }) => icon)}
        tone={isRejected ? 'down' : 'brand'}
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
      <Text variant="label" tone="muted" className="px-4 text-center">
        {t('verification.intro.privacy')}
      </Text>
    </Screen>
  );
}
