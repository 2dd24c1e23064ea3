// The frames of one tab share a history, so going back in one of the toolbox's phones would undo the
// last navigation of the other. In a frame, the app therefore only replaces its own entry.
if (window !== window.top) {
  history.pushState = history.replaceState;
  history.go = () => {};
}
