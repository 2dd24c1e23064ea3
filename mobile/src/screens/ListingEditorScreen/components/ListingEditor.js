import { useState } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { REVIEW_STEP } from '../editorSteps';
import { AccessStep } from '../steps/AccessStep';
import { LocationStep } from '../steps/LocationStep';
import { PhotosStep } from '../steps/PhotosStep';
import { PriceStep } from '../steps/PriceStep';
import { ReviewStep } from '../steps/ReviewStep';
import { SizeStep } from '../steps/SizeStep';
import { TypeStep } from '../steps/TypeStep';
import { useEditorSubmission } from '../useEditorSubmission';
import { useListingEditor } from '../useListingEditor';
import { ReviewFooter } from './ReviewFooter';
import { StepFooter } from './StepFooter';
import { StepProgress } from './StepProgress';
import { StepSheet } from './StepSheet';

const STEP_COMPONENTS = {
  Type: TypeStep,
  Size: SizeStep,
  Location: LocationStep,
  Photos: PhotosStep,
  'Access & rules': AccessStep,
  Price: PriceStep,
  [REVIEW_STEP]: ReviewStep,
};

export function ListingEditor({ listingId }) {
  const editor = useListingEditor(listingId);
  const submission = useEditorSubmission(editor);
  const [isStepSheetVisible, setIsStepSheetVisible] = useState(false);
  const { stepName } = editor;
  const Step = STEP_COMPONENTS[stepName];
  const canSaveDraft = !editor.isPublished && (editor.hasUnsavedChanges || Boolean(editor.listing));

  return (
    <>
      <Screen
        key={stepName}
        backIcon="close"
        headerCenter={
          <StepProgress stepName={stepName} onPress={() => setIsStepSheetVisible(true)} />
        }
        headerRight={
          !editor.isPublished && (
            <Button
              label="Save & exit"
              variant="quiet"
              size="small"
              isDisabled={!canSaveDraft || submission.isExiting}
              onPress={submission.saveDraftAndExit}
            />
          )
        }
        footer={
          stepName === REVIEW_STEP ? (
            <ReviewFooter editor={editor} submission={submission} />
          ) : (
            <StepFooter editor={editor} />
          )
        }
      >
        <Step editor={editor} />
      </Screen>
      <StepSheet
        editor={editor}
        isVisible={isStepSheetVisible}
        onClose={() => setIsStepSheetVisible(false)}
      />
    </>
  );
}
