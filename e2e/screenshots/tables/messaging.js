import { openMessageActions } from '../../support/chat.js';
import { fillFields, pressControl } from '../steps.js';

export const MESSAGING_ROWS = [
  {
    account: 'host',
    path: '/inbox',
    screens: {
      inbox: [],
      notifications: [pressControl(/^Notifications/)],
      'notification-settings': [pressControl('Notification settings')],
    },
  },
  {
    account: 'renter',
    path: '/conversations/{activeConversationId}',
    loadsPerViewport: true,
    screens: {
      'conversation-reactions': [(page) => openMessageActions(page, 'I’ve put it by the door')],
    },
  },
  {
    account: 'renter',
    path: '/conversations/{activeConversationId}',
    screens: { conversation: [], 'conversation-menu': [pressControl('More options')] },
  },
  {
    account: 'host',
    path: '/conversations/{requestConversationId}',
    screens: {
      'conversation-request': [],
      'conversation-approve': [pressControl('Approve')],
      'conversation-decline': [pressControl('Not yet'), pressControl('Decline')],
    },
  },
  {
    account: 'inquirer',
    path: '/conversations/{emptyConversationId}',
    screens: {
      'conversation-empty': [],
      'conversation-warning': [fillFields({ Message: 'Call me on (312) 555-0142 tonight' })],
    },
  },
];
