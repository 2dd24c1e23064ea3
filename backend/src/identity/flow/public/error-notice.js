const notice = document.querySelector('#error');

export function showError(message) {
  notice.textContent = message;
  notice.hidden = false;
  notice.scrollIntoView({ block: 'nearest' });
}

export function hideError() {
  notice.hidden = true;
}
