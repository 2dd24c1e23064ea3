import { useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { REVIEW_STEP, STEP_NAMES } from './editorSteps';

/**
 * The current step. Steps run in order until Review; after that, each one returns to Review.
 * `onStepChange` is called before every change.
 */
export function useEditorSteps({ initialStepName, isPublished, onStepChange }) {
  const [stepName, setStepName] = useState(initialStepName);
  const [startsFromReview] = useState(isPublished || initialStepName === REVIEW_STEP);
  const [returnsToReview, setReturnsToReview] = useState(startsFromReview);
  const isOnReview = stepName === REVIEW_STEP;
  const precedingStepName = STEP_NAMES[STEP_NAMES.indexOf(stepName) - 1];
  const canGoBack = isOnReview ? !startsFromReview : returnsToReview || Boolean(precedingStepName);

  function openStep(nextStepName) {
    onStepChange();
    setStepName(nextStepName);
    if (nextStepName === REVIEW_STEP) setReturnsToReview(true);
  }

  function openPreviousStep() {
    if (returnsToReview && !isOnReview) {
      openStep(REVIEW_STEP);
    } else {
      setReturnsToReview(false);
      openStep(precedingStepName);
    }
  }

  useBackButton(canGoBack, openPreviousStep);

  return { stepName, returnsToReview, openStep, openPreviousStep };
}
