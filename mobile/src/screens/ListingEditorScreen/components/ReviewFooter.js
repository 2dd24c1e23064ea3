import { SubmitBar } from '../../../components/form/SubmitBar';
import { Button } from '../../../components/ui/Button';
import { usePublishBlockers } from '../usePublishBlockers';

function summarizeBlockers(blockers) {
  return blockers.length > 1 ? `${blockers.length} things to finish first.` : blockers[0]?.title;
}

export function ReviewFooter({ editor, submission }) {
  const missing = summarizeBlockers(usePublishBlockers(editor));
  const { isPublished, hasUnsavedChanges, save, publish } = editor;

  if (!isPublished) {
    return (
      <SubmitBar
        label="Publish"
        missing={missing}
        error={publish.error}
        isLoading={publish.isPending}
        onPress={submission.publishListing}
      />
    );
  }
  return (
    <SubmitBar
      label="Save changes"
      missing={missing}
      error={save.error}
      isDisabled={!hasUnsavedChanges}
      isLoading={save.isPending}
      onPress={submission.saveChanges}
      leading={
        hasUnsavedChanges && (
          <Button label="Discard" variant="secondary" onPress={submission.discardChanges} />
        )
      }
    />
  );
}
