import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useDialog } from '../../src/components/overlay/useDialog';
import { Button } from '../../src/components/ui/Button';
import { renderApp } from '../support/renderApp';

const OPTIONS = ['Nearest', 'Cheapest'].map((label) => ({ label, value: label }));

function SortButton() {
  const dialog = useDialog();
  const [sort, setSort] = useState('Nearest');
  const menu = { title: 'Sort', options: OPTIONS, selectedValue: sort };
  return <Button label={`Sort: ${sort}`} onPress={() => dialog.choose(menu).then(setSort)} />;
}

beforeEach(async () => {
  await renderApp({ element: <SortButton /> });
  fireEvent.press(screen.getByText('Sort: Nearest'));
});

test('a menu marks the selected option', () => {
  expect(screen.getByRole('button', { name: 'Nearest, selected' })).toBeOnTheScreen();
});

test('a menu resolves to the pressed option', async () => {
  fireEvent.press(screen.getByText('Cheapest'));

  expect(await screen.findByText('Sort: Cheapest')).toBeOnTheScreen();
});
