import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export const STEPS = ['intro', 'details', 'idPhoto', 'selfie', 'review'] as const;

export type Step = (typeof STEPS)[number];

/** After the first step, every back action returns one step. */
export function useSteps() {
  const [stepIndex, setStepIndex] = useState(0);
  const [isEditing, setIsEditing] = useState(false);

  function goToIndex(index: number) {
    setIsEditing(false);
    setStepIndex(index);
  }

  usePreventRemove(stepIndex > 0, () => goToIndex(stepIndex - 1));

  return {
    step: STEPS[stepIndex],
    goToNextStep: () => goToIndex(isEditing ? STEPS.indexOf('review') : stepIndex + 1),
    /** Opens a completed step, whose next step is then the review. */
    editStep(step: Step) {
      setIsEditing(true);
      setStepIndex(STEPS.indexOf(step));
    },
  };
}
