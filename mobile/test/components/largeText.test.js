import { render } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { Stepper } from '../../src/components/form/Stepper';
import { SubmitBar } from '../../src/components/form/SubmitBar';
import { ButtonRow } from '../../src/components/layout/ButtonRow';
import { TextRow } from '../../src/components/layout/TextRow';
import { AmountRow } from '../../src/components/ui/AmountRow';
import { Badge } from '../../src/components/ui/Badge';
import { Button } from '../../src/components/ui/Button';
import { ListRow } from '../../src/components/ui/ListRow';
import { Text } from '../../src/components/ui/Text';
import { ProfileFigures } from '../../src/screens/PublicProfileScreen/components/ProfileFigures';
import { measureWithYoga } from '../support/measureWithYoga';
import { advanceTime } from '../support/renderApp';

// Between the gutters of a 320-point screen.
const CONTENT_WIDTH = 280;

async function measureElement(element, { fontScale, width = CONTENT_WIDTH }) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  render(element);
  // An icon renders once its font has loaded.
  await advanceTime();
  return measureWithYoga(width);
}

function countLines(frames, texts) {
  return new Set(texts.map((text) => frames[text].top)).size;
}

describe.each(['leading', 'trailing'])('the text of a TextRow with a %s node', (propName) => {
  const row = (
    <TextRow {...{ [propName]: <View style={{ width: 88 }} /> }}>
      <Text>Garage</Text>
    </TextRow>
  );

  test('shares its line at the default font scale', async () => {
    const frames = await measureElement(row, { fontScale: 1 });

    expect(frames.Garage.width).toBe(180);
  });

  test('gets a line of its own with large text', async () => {
    const frames = await measureElement(row, { fontScale: 2 });

    expect(frames.Garage.width).toBe(CONTENT_WIDTH);
  });

  test('stays inside a row that is narrower than its minimum width', async () => {
    const frames = await measureElement(row, { fontScale: 2, width: 150 });

    expect(frames.Garage.width).toBe(150);
  });
});

test('an AmountRow moves a long text value under its label', async () => {
  const value = 'Jan 8, 2027 to Feb 7, 2027';

  const frames = await measureElement(<AmountRow label="Period" value={value} />, { fontScale: 1 });

  expect(countLines(frames, ['Period', value])).toBe(2);
});

describe.each([
  ['a SubmitBar', <SubmitBar key="bar" label="Continue" leading={<Button label="Previous" />} />],
  [
    'a ButtonRow',
    <ButtonRow key="row">
      <Button label="Previous" />
      <Button label="Continue" />
    </ButtonRow>,
  ],
])('the buttons of %s', (_name, element) => {
  test('share a line at the default font scale', async () => {
    const frames = await measureElement(element, { fontScale: 1 });

    expect(countLines(frames, ['Previous', 'Continue'])).toBe(1);
  });

  test('stack with large text', async () => {
    const frames = await measureElement(element, { fontScale: 2 });

    expect(countLines(frames, ['Previous', 'Continue'])).toBe(2);
  });
});

test('a Stepper keeps a short label beside wide controls', async () => {
  const stepper = <Stepper label="From" value={9} valueWidth={80} />;

  const frames = await measureElement(stepper, { fontScale: 1 });

  expect(frames.From.width).toBeLessThan(CONTENT_WIDTH / 2);
});

test('a ListRow keeps a badge beside a short title', async () => {
  const row = <ListRow title="Phone" accessory={<Badge label="Waiting for a code" />} />;

  const frames = await measureElement(row, { fontScale: 1 });

  expect(frames.Phone.width).toBeLessThan(CONTENT_WIDTH / 2);
});

test('a profile’s figures share a line at the default font scale', async () => {
  const profile = { rating: null, reviewCount: 0, completedRentalCount: 2 };

  const frames = await measureElement(<ProfileFigures profile={profile} />, { fontScale: 1 });

  expect(countLines(frames, ['No rating', 'Reviews', 'Past rentals'])).toBe(1);
});
