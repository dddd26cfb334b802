import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen } from '@/components';
import { STEPS, type Step } from '../hooks/useSteps';

interface VerificationStepProps {
  step: Exclude<Step, 'intro'>;
  /** Replaces the step's standard instruction. */
  message?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function VerificationStep({ step, message, ...props }: VerificationStepProps) {
  const { t } = useTranslation();

  return (
    <StepScreen
      stepNumber={STEPS.indexOf(step)}
      stepCount={STEPS.length - 1}
      title={t(`verification.${step}.title`)}
      message={message ?? t(`verification.${step}.message`)}
      {...props}
    />
  );
}
