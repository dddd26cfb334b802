import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageIntro } from './PageIntro';
import { ProgressBar } from './ProgressBar';
import { Screen } from './Screen';

interface StepScreenProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  title: string;
  message: string;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** One step of a multi-step form, under its progress bar. */
export function StepScreen({
  stepNumber,
  stepCount,
  title,
  message,
  children,
  ...screenProps
}: StepScreenProps) {
  const { t } = useTranslation();
  const progressLabel = t('components.step', { step: stepNumber, stepCount });

  return (
    <Screen title={progressLabel} className="gap-4" {...screenProps}>
      <ProgressBar progress={stepNumber / stepCount} label={progressLabel} />
      <PageIntro title={title} message={message} />
      {children}
    </Screen>
  );
}
