import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export const STEPS = ['intro', 'details', 'idPhoto', 'selfie', 'review'] as const;

export type Step = (typeof STEPS)[number];

/** Makes every back action return one step, and asks before the first step discards a draft. */
export function useSteps(hasDraft: boolean) {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(stepIndex > 0 || hasDraft, ({ data }) => {
    if (stepIndex > 0) {
      setStepIndex(stepIndex - 1);
    } else {
      setExitAction(data.action);
    }
  });

  return {
    step: STEPS[stepIndex],
    goToNextStep: () => setStepIndex(stepIndex + 1),
    isExitRequested: exitAction !== null,
    cancelExit: () => setExitAction(null),
    confirmExit: () => exitAction && navigation.dispatch(exitAction),
  };
}
