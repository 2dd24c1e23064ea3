import { MAX_LISTING_PHOTOS } from '@stowhood/domain/listing-rules';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { deleteLocalDraft, getLocalDraft, saveLocalDraft } from '../../session/listingDraftStore';
import { findFirstIncompleteStep } from './editorSteps';
import {
  addUploadProblem,
  buildEditorInput,
  hasUnsavedInput,
  listInputProblems,
  parseEditorInput,
} from './listingForm';
import { useEditorSteps } from './useEditorSteps';
import { useSavedListing } from './useSavedListing';

/**
 * The state that the editor's steps share. Input is kept on the phone until the server has it. A
 * draft is also sent after each step; a published listing changes only on an explicit save.
 */
export function useListingEditor(listingId) {
  const { listing, draftKey, save, publish } = useSavedListing(listingId);
  const [initialInput] = useState(() => getLocalDraft(draftKey) ?? buildEditorInput(listing));
  const form = useForm({ mode: 'onTouched', defaultValues: initialInput.values });
  const values = useWatch({ control: form.control });
  const uploads = usePhotoUploads({
    purpose: 'listing',
    maxCount: MAX_LISTING_PHOTOS,
    initialItems: initialInput.photoItems,
    submitError: publish.error ?? save.error,
  });
  const photoItems = uploads.items;

  const { fields, errors } = parseEditorInput({ values, photoItems });
  const problems = addUploadProblem(listInputProblems({ fields, errors }), uploads.missing);
  const isPublished = listing !== undefined && listing.status !== 'draft';
  const hasUnsavedChanges = hasUnsavedInput({ values, photoItems }, listing);

  const steps = useEditorSteps({
    initialStepName: initialInput.stepName ?? findFirstIncompleteStep(problems),
    isPublished,
    onStepChange: handleStepChange,
  });
  const { stepName } = steps;

  useEffect(() => {
    if (hasUnsavedChanges) saveLocalDraft(draftKey, { values, photoItems, stepName });
    else deleteLocalDraft(draftKey);
  }, [draftKey, hasUnsavedChanges, values, photoItems, stepName]);

  /** A failure needs no message: the input stays on the phone, and the next save sends all of it. */
  function autosaveDraft(changedFields) {
    const hasChanges = hasUnsavedChanges || changedFields !== undefined;
    if (!isPublished && hasChanges) save.mutate({ ...fields, ...changedFields });
  }

  function handleStepChange() {
    if (save.isError) save.reset();
    if (publish.isError) publish.reset();
    autosaveDraft();
  }

  function setValues(changes) {
    for (const [field, value] of Object.entries(changes)) {
      form.setValue(field, value, { shouldValidate: form.getFieldState(field).isTouched });
    }
  }

  return {
    control: form.control,
    values,
    setValues,
    uploads,
    fields,
    problems,
    listing,
    isPublished,
    hasUnsavedChanges,
    ...steps,
    autosaveDraft,
    save,
    publish,
  };
}
