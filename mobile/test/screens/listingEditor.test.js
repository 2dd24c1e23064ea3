import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { useCurrentUser } from '../../src/api/me';
import { hostingRoutes } from '../../src/navigation/routes/hosting';
import { addUploadProblem } from '../../src/screens/ListingEditorScreen/listingForm';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { GARAGE } from '../fakeApi/rows';
import { advanceTime, renderApp } from '../support/renderApp';

const Stack = createNativeStackNavigator();

let api;
let savedDraft;
let backListeners;

function HostingNavigator() {
  if (!useCurrentUser()) return null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hostingRoutes.map(({ name, getComponent }) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

async function enterSize(width, length) {
  fireEvent.changeText(screen.getByLabelText('Width'), width);
  fireEvent.changeText(screen.getByLabelText('Length'), length);
  await advanceTime();
}

/** Calls the listeners as Android does: newest first, until one handles the press. */
async function pressBackButton() {
  act(() => [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}

beforeEach(async () => {
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  api = installFakeApi();
  savedDraft = { id: 'listing-1', status: 'draft', photos: [] };
  api.setRoute('GET /me/listings', () => ({ items: [], nextCursor: null }));
  api.setRoute('POST /listings', () => savedDraft);
  api.setRoute('PATCH /listings/:id', ({ body }) => Object.assign(savedDraft, body));
  await renderApp({ api, user: api.createUser(), element: <HostingNavigator /> });
  await pressControl('button', 'New listing');
  await pressControl('radio', 'Garage');
});

test('a draft whose creation timed out is created under the same key by the next step', async () => {
  api.failNextRequest('POST /listings', 'timeout');
  await pressControl('button', 'Continue');
  await enterSize('10', '20');

  await pressControl('button', 'Continue');
  await advanceTime(REQUEST_TIMEOUT_MS);

  const [firstKey, secondKey] = api
    .getRequests('POST /listings')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toBe(firstKey);
  expect(savedDraft).toMatchObject({ spaceType: 'garage', widthFt: 10, lengthFt: 20 });
});

describe('an ambiguous number', () => {
  beforeEach(async () => {
    await pressControl('button', 'Continue');
    await enterSize('1,5', '20');
  });

  test('blocks Continue', () => {
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('is explained', () => {
    expect(screen.getByText(/comma could mean/)).toBeOnTheScreen();
  });
});

test('saving a draft with an invalid field still sends the valid ones', async () => {
  await pressControl('button', 'Continue');
  await enterSize('1,5', '20');

  await pressControl('button', 'Save & exit');

  expect(savedDraft).toMatchObject({ widthFt: null, lengthFt: 20 });
});

test('the suggested items follow a change of type', async () => {
  await pressControl('radio', 'Closet');

  await pressControl('button', 'Continue');

  expect(savedDraft.allowedItems).toEqual(['boxes']);
});

test('a second listing takes the address and pin of the first', async () => {
  const location = { address: '2140 N Damen Ave, Chicago, IL', lat: 41.92, lng: -87.68 };
  api.setRoute('GET /me/listings', () => ({ items: [{ ...GARAGE, ...location }] }));
  await pressControl('button', 'Continue');
  await enterSize('10', '20');
  await pressControl('button', 'Continue');

  await pressControl('button', /2140 N Damen/);
  await pressControl('button', 'Continue');

  expect(savedDraft).toMatchObject(location);
});

test.each([
  ['not_started', 'Verify your ID and phone number.'],
  ['in_review', 'Verify your phone number.'],
])('with an ID check that is %s, Review asks "%s"', async (idStatus, expectedTitle) => {
  api.setRoute('GET /verification/status', () => ({ idStatus }));

  await pressControl('button', 'Step 1 of 7: Type');
  await pressControl('button', /Review/);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a host whose first photo is uploading is not asked to add one', () => {
  const problems = addUploadProblem([{ field: 'title' }, { field: 'photoIds' }], 'Uploading.');

  expect(problems.map(({ field }) => field)).toEqual(['title', 'photoItems']);
});

describe('Android’s back button', () => {
  test('returns to the previous step', async () => {
    await pressControl('button', 'Continue');

    await pressBackButton();

    expect(screen.getByRole('radio', { name: 'Garage' })).toBeChecked();
  });

  test('closes the editor from the first step', async () => {
    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Continue new listing' })).toBeOnTheScreen();
  });

  test('returns to Review from a step that Review opened', async () => {
    await pressControl('button', 'Step 1 of 7: Type');
    await pressControl('button', /Review/);
    await pressControl('button', /Enter the width/);

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
  });
});
