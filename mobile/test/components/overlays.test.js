import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
  within,
} from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { Screen } from '../../src/components/layout/Screen';
import { DoubleTapGuard } from '../../src/components/overlay/DoubleTapGuard';
import { Sheet } from '../../src/components/overlay/Sheet';
import { useDialog } from '../../src/components/overlay/useDialog';
import { Button } from '../../src/components/ui/Button';
import { useConfirmDiscard } from '../../src/hooks/useConfirmDiscard';
import { advanceTime, renderApp } from '../support/renderApp';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function countActiveGuards() {
  return screen.UNSAFE_queryAllByType(DoubleTapGuard).flatMap(({ children }) => children).length;
}

describe('over a sheet', () => {
  function TwoSheets() {
    const dialog = useDialog();
    const [title, setTitle] = useState('First');
    return ['First', 'Second'].map((sheetTitle) => (
      <Sheet
        key={sheetTitle}
        title={sheetTitle}
        isVisible={title === sheetTitle}
        onClose={() => setTitle(null)}
      >
        <Button label="Next" onPress={() => setTitle('Second')} />
        <Button label="Ask" onPress={() => dialog.confirm({ title: 'Are you sure?' })} />
      </Sheet>
    ));
  }

  beforeEach(() => renderApp({ element: <TwoSheets /> }));

  test('a second sheet waits until the first has closed', async () => {
    pressButton('Next');
    expect(screen.queryByText('Second')).toBeNull();

    expect(await screen.findByText('Second')).toBeOnTheScreen();
    expect(screen.queryByText('First')).toBeNull();
  });

  test('presses are absorbed while the sheet opens', () => {
    expect(countActiveGuards()).toBe(1);
  });

  test('presses are absorbed while a dialog opens', async () => {
    await advanceTime(1000);

    pressButton('Ask');

    expect(countActiveGuards()).toBe(1);
  });

  test('presses are absorbed after a dialog closes', async () => {
    pressButton('Ask');
    await advanceTime(1000);

    pressButton('Cancel');

    expect(countActiveGuards()).toBe(1);
  });

  test('presses are absorbed while the sheet closes', async () => {
    await advanceTime(1000);

    pressButton('Close');

    expect(countActiveGuards()).toBe(1);
  });

  test('presses on the page are absorbed right after the sheet has closed', async () => {
    await advanceTime(1000);

    pressButton('Close');
    await waitForElementToBeRemoved(() => screen.getByText('First'), { interval: 10 });

    expect(countActiveGuards()).toBe(1);
  });

  test('presses are accepted after the double-tap interval', async () => {
    pressButton('Ask');

    await advanceTime(1000);

    expect(countActiveGuards()).toBe(0);
  });

  test('a dialog is drawn inside the native modal of the sheet', () => {
    pressButton('Ask');

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Are you sure?')).toBeOnTheScreen();
  });
});

describe('leaving a screen with unsaved changes', () => {
  const Stack = createNativeStackNavigator();

  function Home({ navigation }) {
    return <Button label="Edit" onPress={() => navigation.navigate('Editor')} />;
  }

  function Editor() {
    useConfirmDiscard(true);
    return <Screen title="Editor" />;
  }

  beforeEach(async () => {
    const element = (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Editor" component={Editor} />
      </Stack.Navigator>
    );
    await renderApp({ element });
    pressButton('Edit');
    pressButton('Back');
  });

  test('stays when the user keeps editing', async () => {
    pressButton('Keep editing');
    await advanceTime();

    expect(screen.getByText('Editor')).toBeOnTheScreen();
  });

  test('goes back when the user discards', async () => {
    pressButton('Discard');
    await advanceTime();

    expect(screen.queryByText('Editor')).toBeNull();
  });
});
