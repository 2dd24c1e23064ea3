import { fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROUTES } from '../../src/navigation/routes/tabs';
import {
  ONBOARDING_ROUTES,
  SIGNED_IN_ROUTES,
  SIGNED_OUT_ROUTES,
} from '../../src/navigation/stackRoutes';
import { tokenStore } from '../../src/platform/tokenStore';
import { STEP_NAMES } from '../../src/screens/ListingEditorScreen/editorSteps';
import { startSampleApi } from '../sampleApi/startSampleApi';
import { advanceTime } from '../support/renderApp';
import { renderScreen } from '../support/renderScreen';
import { EDITOR_STEP_CASES, SCREEN_CASES } from './screenCases';

const ROUTES = [...SIGNED_OUT_ROUTES, ...ONBOARDING_ROUTES, ...SIGNED_IN_ROUTES, ...TAB_ROUTES];

const consoleError = jest.spyOn(console, 'error');
let sampleApi;

beforeAll(async () => {
  sampleApi = await startSampleApi();
});

afterAll(() => sampleApi.stop());

beforeEach(() => {
  jest.setSystemTime(sampleApi.epochMs);
  consoleError.mockClear();
});

async function openScreen({ route, account, buildParams }) {
  const { getComponent } = ROUTES.find(({ name }) => name === route);
  if (account) await tokenStore.write(sampleApi.accounts[account]);
  await renderScreen(getComponent(), { params: buildParams?.(sampleApi.ids) });
  await sampleApi.waitUntilLoaded();
}

async function openEditorStep(step) {
  await openScreen(SCREEN_CASES.find(({ route }) => route === 'ListingEditor'));
  fireEvent.press(screen.getByLabelText(/^Step \d/));
  fireEvent.press(screen.getAllByText(step).at(-1));
  await advanceTime(1000);
  await sampleApi.waitUntilLoaded();
}

/** A browser draws these, but a phone does not. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listStringsOutsideText);
}

function expectLoadedContent(text) {
  expect(consoleError).not.toHaveBeenCalled();
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  expect(listStringsOutsideText(screen.root)).toEqual([]);
}

test('every registered route has a case', () => {
  const testedNames = new Set(SCREEN_CASES.map(({ route }) => route));

  expect(testedNames).toEqual(new Set(ROUTES.map(({ name }) => name)));
});

test('every editor step has a case', () => {
  expect(EDITOR_STEP_CASES.map(({ step }) => step)).toEqual(STEP_NAMES);
});

test.each(SCREEN_CASES)('$route loads and shows $text', async (screenCase) => {
  await openScreen(screenCase);

  expectLoadedContent(screenCase.text);
});

test.each(EDITOR_STEP_CASES)('the editor’s $step step shows $text', async ({ step, text }) => {
  await openEditorStep(step);

  expectLoadedContent(text);
});
