import { CaptureStep } from './capture-step.js';
import { hideError, showError } from './error-notice.js';
import { fetchState, postStep } from './flow-api.js';

const POLL_INTERVAL_MS = 800;

const stages = document.querySelector('#stages');
const changeDocumentButton = document.querySelector('#change-document');
const captureStep = new CaptureStep(showState);
let currentState;

function showState(state) {
  const { step, imageKind } = state;
  currentState = state;
  hideError();
  captureStep.stopCamera();

  // The server renders the outcome at this same address.
  if (step === 'finished') {
    location.reload();
    return;
  }
  if (step === 'capture') captureStep.startCapture(imageKind);
  if (step === 'reading') setTimeout(pollReading, POLL_INTERVAL_MS);
  showProgress(state);
  showSection(step);
}

function showSection(step) {
  for (const section of document.querySelectorAll('[data-step]')) {
    section.hidden = section.dataset.step !== step;
    // Moving the focus makes screen readers announce the new step.
    if (!section.hidden) section.querySelector('h1').focus();
  }
  scrollTo(0, 0);
}

function showProgress({ step, imageKind }) {
  const [documentTypeStage, photosStage, selfieStage] = stages.children;
  let currentStage = photosStage;
  if (step === 'document_type') currentStage = documentTypeStage;
  if (imageKind === 'selfie') currentStage = selfieStage;

  for (const stage of stages.children) stage.removeAttribute('aria-current');
  currentStage.setAttribute('aria-current', 'step');
  stages.hidden = step === 'consent';
  changeDocumentButton.hidden = !imageKind || imageKind === 'selfie';
}

async function pollReading() {
  try {
    const state = await fetchState();
    if (state.step !== 'reading') {
      showState(state);
      return;
    }
    hideError();
  } catch (error) {
    showError(error.message);
  }
  setTimeout(pollReading, POLL_INTERVAL_MS);
}

function postStepOnClick(button, route, data) {
  button.onclick = async () => {
    button.disabled = true;
    try {
      showState(await postStep(route, data));
    } catch (error) {
      showError(error.message);
    } finally {
      button.disabled = false;
    }
  };
}

postStepOnClick(document.querySelector('#give-consent'), 'consent');
postStepOnClick(document.querySelector('#skip-reading'), 'skip-reading');
for (const button of document.querySelectorAll('[data-document-type]')) {
  postStepOnClick(button, 'document-type', { documentType: button.dataset.documentType });
}
changeDocumentButton.onclick = () => showState({ step: 'document_type' });
document.querySelector('#retake-document').onclick = () =>
  showState({ ...currentState, step: 'capture' });

showState(JSON.parse(stages.dataset.state));
