import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '@/components';
import type { Schemas } from '@/core/api';
import { useUser } from '@/core/query/user';
import { IdentityStep } from './components/IdentityStep';
import { RecoveryCodesStep } from './components/RecoveryCodesStep';
import { ScanStep } from './components/ScanStep';
import { TwoFactorIntro } from './components/TwoFactorIntro';
import { TwoFactorSettings } from './components/TwoFactorSettings';

/** The steps are local state, which keeps the secret and the codes out of the navigation state. */
type Step =
  | { name: 'overview' }
  | { name: 'identity' }
  | { name: 'scan'; setup: Schemas['TotpSetup'] }
  | { name: 'recoveryCodes'; codes: string[] };

export function TwoFactorScreen() {
  const { t } = useTranslation();
  const userQuery = useUser();
  const [step, setStep] = useState<Step>({ name: 'overview' });
  const showOverview = () => setStep({ name: 'overview' });
  const showRecoveryCodes = (codes: string[]) => setStep({ name: 'recoveryCodes', codes });
  const user = userQuery.data;

  if (!user) {
    return (
      <Screen title={t('twoFactor.title')}>
        <QueryState query={userQuery}>{() => null}</QueryState>
      </Screen>
    );
  }

  switch (step.name) {
    case 'overview':
      return user.twoFactorEnabled ? (
        <TwoFactorSettings onNewRecoveryCodes={showRecoveryCodes} />
      ) : (
        <TwoFactorIntro onStart={() => setStep({ name: 'identity' })} />
      );
    case 'identity':
      return (
        <IdentityStep
          email={user.email}
          onBack={showOverview}
          onDone={(setup) => setStep({ name: 'scan', setup })}
        />
      );
    case 'scan':
      return <ScanStep setup={step.setup} onBack={showOverview} onDone={showRecoveryCodes} />;
    case 'recoveryCodes':
      return <RecoveryCodesStep codes={step.codes} onDone={showOverview} />;
  }
}
