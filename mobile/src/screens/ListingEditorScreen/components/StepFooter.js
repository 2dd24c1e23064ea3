import { SubmitBar } from '../../../components/form/SubmitBar';
import { Button } from '../../../components/ui/Button';
import { listStepProblems, REVIEW_STEP, STEP_NAMES } from '../editorSteps';

// A host can go on while photos upload, or take them later. Review still requires them.
const DEFERRABLE_FIELDS = ['photoIds', 'photoItems'];

export function StepFooter({ editor }) {
  const { stepName, problems, returnsToReview, openStep, openPreviousStep } = editor;
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const missing = listStepProblems(stepName, problems).find(
    ({ field }) => !DEFERRABLE_FIELDS.includes(field),
  )?.message;

  if (returnsToReview) {
    return (
      <SubmitBar label="Back to review" missing={missing} onPress={() => openStep(REVIEW_STEP)} />
    );
  }
  return (
    <SubmitBar
      label="Continue"
      missing={missing}
      onPress={() => openStep(STEP_NAMES[stepIndex + 1])}
      leading={
        stepIndex > 0 && <Button label="Previous" variant="secondary" onPress={openPreviousStep} />
      }
    />
  );
}
