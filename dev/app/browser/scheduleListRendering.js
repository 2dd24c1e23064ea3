import { InteractionManager } from 'react-native';

const TASK_DEADLINE_MS = 16;

// react-native-web renders a list's next rows in an idle callback, which Chromium can delay for many
// seconds during a scroll. With a deadline, it uses a timer.
InteractionManager.setDeadline(TASK_DEADLINE_MS);
