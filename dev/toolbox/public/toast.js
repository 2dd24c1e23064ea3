import { updateState } from './state.js';

const TOAST_DURATION_MS = 3500;

let dismissTimer;

export function showToast(toastText) {
  updateState({ toastText });
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(() => updateState({ toastText: undefined }), TOAST_DURATION_MS);
}
