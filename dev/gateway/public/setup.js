// The app in a browser opens this page as a popup. Following the return URL there would load a
// second copy of the app, so a popup closes instead, and the backend gets the result by event.
if (window.opener) {
  if (document.body.dataset.status === 'completed') window.close();
  for (const form of document.forms) form.action = '?display=popup';
  for (const link of document.links) link.addEventListener('click', () => window.close());
}
