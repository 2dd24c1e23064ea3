import { Sheet } from '../../../components/overlay/Sheet';
import { Icon } from '../../../components/ui/Icon';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { listStepProblems, REVIEW_STEP, STEP_NAMES } from '../editorSteps';

function selectIconProps(stepName, problem) {
  if (stepName === REVIEW_STEP) return { name: 'eye-outline', tone: 'accent' };
  return problem
    ? { name: 'ellipse-outline', tone: 'quiet' }
    : { name: 'checkmark-circle', tone: 'good' };
}

export function StepSheet({ editor, isVisible, onClose }) {
  function selectStep(stepName) {
    onClose();
    editor.openStep(stepName);
  }

  return (
    <Sheet title="Go to a step" isVisible={isVisible} onClose={onClose}>
      <ListGroup>
        {STEP_NAMES.map((stepName) => {
          const [problem] = listStepProblems(stepName, editor.problems);
          return (
            <ListRow
              key={stepName}
              leading={<Icon size={24} {...selectIconProps(stepName, problem)} />}
              title={stepName}
              subtitle={problem?.message}
              onPress={() => selectStep(stepName)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
