import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export const STEPS = ['intro', 'details', 'idPhoto', 'selfie', 'review'] as const;

export type Step = (typeof STEPS)[number];

/** After the first step, every back action returns one step. */
export function useSteps() {
  const [stepIndex, setStepIndex] = useState(0);

  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  return {
    step: STEPS[stepIndex],
    goToNextStep: () => setStepIndex(stepIndex + 1),
    goToStep: (step: Step) => setStepIndex(STEPS.indexOf(step)),
  };
}
