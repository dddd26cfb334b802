import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageIntro, ProgressBar, Screen } from '@/components';
import { STEPS, type Step } from '../hooks/useSteps';

interface StepScreenProps {
  step: Exclude<Step, 'intro'>;
  /** Replaces the step's standard instruction. */
  message?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, message, footer, children }: StepScreenProps) {
  const { t } = useTranslation();
  const stepNumber = STEPS.indexOf(step);
  const stepCount = STEPS.length - 1;
  const progressLabel = t('verification.progress', { step: stepNumber, stepCount });

  return (
    <Screen title={progressLabel} footer={footer} className="gap-4">
      <ProgressBar progress={stepNumber / stepCount} label={progressLabel} />
      <PageIntro
        title={t(`verification.${step}.title`)}
        message={message ?? t(`verification.${step}.message`)}
      />
      {children}
    </Screen>
  );
}
