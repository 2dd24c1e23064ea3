import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';
import { setStoredItem } from '../../src/session/storedItemStore';
import { HttpError } from '../fakeApi/HttpError';
import { advanceTime } from '../support/renderApp';
import { createFakeChat, launchApp, listBubbleTexts, pressButton, typeMessage } from './fakeChat';

let chat;

beforeEach(async () => {
  chat = createFakeChat();
  await launchApp(chat);
});

describe('the composer', () => {
  test('does not re-render the list while the user types', async () => {
    const renderList = jest.spyOn(FlatList.prototype, 'render');

    ['H', 'Hi', 'Hi!'].forEach(typeMessage);
    await advanceTime();
    expect(renderList).not.toHaveBeenCalled();

    await pressButton('Send');
    expect(renderList).toHaveBeenCalled();
  });

  test('offers a first message with the size of the stored item', async () => {
    screen.unmount();
    setStoredItem({ itemCategory: 'boat', itemLengthFt: 28 });
    chat.conversation.id = 'new-conversation';
    await launchApp(chat);

    await pressButton('Would my things fit?');

    expect(screen.getByDisplayValue(/a boat \(28 ft long\)/)).toBeOnTheScreen();
  });

  test('keeps a draft across a restart', async () => {
    typeMessage('Half a thought');
    screen.unmount();

    await launchApp(chat);

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('warns about a phone number', () => {
    typeMessage('Call 312-555-0142');

    expect(screen.getByText('Sharing contact details?')).toBeOnTheScreen();
  });

  test('sends a phone number despite the warning', async () => {
    typeMessage('Call 312-555-0142');

    await pressButton('Send');

    expect(listBubbleTexts()).toContain('Call 312-555-0142');
  });

  test('does not send a message that is too long', () => {
    typeMessage('a'.repeat(2001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('from the screen reader’s action on a message', () => {
  beforeEach(async () => {
    View.prototype.measureInWindow.mockImplementation((callback) => callback(16, 400, 120, 44));
    fireEvent(screen.getByLabelText(/M: Hello/), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await advanceTime(500);
  });

  test('the user can react', async () => {
    await pressButton('Heart');

    expect(chat.greeting.reactions).toEqual([{ userId: chat.renter.id, emoji: '❤️' }]);
  });

  describe('a reaction that the server refuses', () => {
    beforeEach(async () => {
      chat.api.failNextRequest(
        'PUT /messages/:id/reaction',
        new HttpError(403, { message: 'No.' }),
      );
      await pressButton('Heart');
      await advanceTime(500);
    });

    test('is undone', () => {
      expect(screen.queryByLabelText(/reacted/, { includeHiddenElements: true })).toBeNull();
    });

    test('shows the reason', () => {
      expect(screen.getByText('No.')).toBeOnTheScreen();
    });
  });
});
