// Screens load lazily, but every `createUserStore` must have run before the session is restored.
import './outbox/draftStore';
import './outbox/outboxStore';
import './screens/SearchScreen/searchStore';
import './session/listingDraftStore';
import './session/storedItemStore';
