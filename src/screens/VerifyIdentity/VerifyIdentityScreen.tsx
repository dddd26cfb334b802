import { useTranslation } from 'react-i18next';
import { Button, Outcome, QueryState, Screen, SkeletonRows } from '@/components';
import { useKyc } from '@/core/query/kyc';
import type { RootScreenProps } from '@/navigation/types';
import { DetailsCard } from './components/DetailsCard';
import { VerificationSteps } from './components/VerificationSteps';

export function VerifyIdentityScreen({ navigation }: RootScreenProps<'VerifyIdentity'>) {
  const { t } = useTranslation();
  const kycQuery = useKyc();
  const kyc = kycQuery.data;

  if (kyc?.status === 'none' || kyc?.status === 'rejected') {
    return <VerificationSteps kyc={kyc} />;
  }

  const result = kyc?.status === 'approved' ? 'approved' : 'pending';
  return (
    <Screen
      title={t('verification.title')}
      footer={kyc && <Button label={t('verification.done')} onPress={navigation.goBack} />}
    >
      <QueryState query={kycQuery} skeleton={<SkeletonRows count={3} />}>
        {(submission) => (
          <>
            <Outcome
              status={result === 'approved' ? 'success' : 'pending'}
              title={t(`verification.${result}.title`)}
              message={t(`verification.${result}.message`)}
            />
            <DetailsCard {...submission} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
