// On a phone, the ID check's return link closes the in-app browser. In a browser it loads the app
// inside the popup. The API's Cross-Origin-Opener-Policy clears `window.opener`, so the popup is
// recognized by the sessionStorage that it inherits from its opener.
const RETURN_PATH = '/verification';
const STORAGE_KEY = 'stowhood.hasLoaded';

const [navigationEntry] = performance.getEntriesByType('navigation');
const isReturnLink = location.pathname === RETURN_PATH && navigationEntry.type === 'navigate';

// The browser ignores this call in a window that the user opened.
if (isReturnLink && sessionStorage.getItem(STORAGE_KEY)) window.close();
sessionStorage.setItem(STORAGE_KEY, 'true');
