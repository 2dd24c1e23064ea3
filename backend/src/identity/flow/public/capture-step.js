import { captureFrame, startCamera } from './camera.js';
import { CAPTURE_PROMPTS } from './capture-prompts.js';
import { hideError, showError } from './error-notice.js';
import { uploadImage } from './flow-api.js';

const PREVIEW_SIDE = 1200;

const section = document.querySelector('#capture');
const video = section.querySelector('#camera');
const preview = section.querySelector('#preview');
const fileInput = section.querySelector('#file');
const takePhotoButton = section.querySelector('#take-photo');
const usePhotoButton = section.querySelector('#use-photo');
const uploadProgress = section.querySelector('#upload-progress');

/** Takes or picks one photo, previews it and uploads it. `onUploaded` gets the next flow state. */
export class CaptureStep {
  #imageKind;
  #photo;
  #cameraController;

  constructor(onUploaded) {
    this.onUploaded = onUploaded;
    takePhotoButton.onclick = async () => this.#previewPhoto(await captureFrame(video));
    usePhotoButton.onclick = () => this.#uploadPhoto();
    fileInput.onchange = () => {
      this.#previewPhoto(fileInput.files[0]);
      // Otherwise choosing the same file again would fire no event.
      fileInput.value = '';
    };
    for (const button of section.querySelectorAll('[data-choose-file]')) {
      button.onclick = () => fileInput.click();
    }
    for (const button of section.querySelectorAll('[data-open-camera]')) {
      button.onclick = () => this.#openCamera();
    }
  }

  startCapture(imageKind) {
    this.#imageKind = imageKind;
    section.dataset.imageKind = imageKind;
    section.querySelector('#capture-title').textContent = CAPTURE_PROMPTS[imageKind].title;
    usePhotoButton.textContent = CAPTURE_PROMPTS[imageKind].submitLabel;
    for (const guide of section.querySelectorAll('[data-guide]')) {
      guide.toggleAttribute('hidden', guide.dataset.guide !== imageKind);
    }
    this.#openCamera();
  }

  stopCamera() {
    this.#cameraController?.abort();
  }

  async #openCamera() {
    hideError();
    this.stopCamera();
    this.#cameraController = new AbortController();
    const { signal } = this.#cameraController;
    this.#setMode('starting');
    try {
      await startCamera(video, CAPTURE_PROMPTS[this.#imageKind].facingMode, signal);
      if (!signal.aborted) this.#setMode('live');
    } catch {
      if (!signal.aborted) this.#setMode('unavailable');
    }
  }

  async #previewPhoto(photo) {
    if (photo.size > Number(fileInput.dataset.maxBytes)) {
      showError(fileInput.dataset.tooLargeMessage);
      return;
    }
    try {
      await drawPreview(photo);
    } catch {
      showError('We couldn’t open that file as a photo. Use a JPEG, PNG or WebP.');
      return;
    }
    this.#photo = photo;
    hideError();
    this.stopCamera();
    this.#setMode('preview');
    usePhotoButton.focus();
  }

  async #uploadPhoto() {
    hideError();
    uploadProgress.value = 0;
    this.#setMode('uploading');
    try {
      const state = await uploadImage(this.#imageKind, this.#photo, (fraction) => {
        uploadProgress.value = fraction;
      });
      this.onUploaded(state);
    } catch (error) {
      this.#setMode('preview');
      showError(error.message);
    }
  }

  #setMode(mode) {
    section.dataset.mode = mode;
    for (const element of section.querySelectorAll('[data-modes]')) {
      element.hidden = !element.dataset.modes.split(' ').includes(mode);
    }
    takePhotoButton.disabled = mode !== 'live';
    const { advice, previewAdvice } = CAPTURE_PROMPTS[this.#imageKind];
    section.querySelector('#capture-advice').textContent = preview.hidden ? advice : previewAdvice;
  }
}

async function drawPreview(photo) {
  const bitmap = await createImageBitmap(photo);
  const scale = PREVIEW_SIDE / Math.max(bitmap.width, bitmap.height);
  preview.width = bitmap.width * scale;
  preview.height = bitmap.height * scale;
  preview.getContext('2d').drawImage(bitmap, 0, 0, preview.width, preview.height);
  bitmap.close();
}
