import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { findOwnEmoji, useReactToMessage } from '../../../api/messages';
import { DismissArea } from '../../../components/overlay/DismissArea';
import { ModalLayer } from '../../../components/overlay/ModalLayer';
import { showToast } from '../../../components/overlay/Toast';
import { useCurrentUserId } from '../../../session/sessionStore';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SPACING } from '../../../theme/tokens';
import { ACTIONS_GAP, computeActionsLayout } from '../computeActionsLayout';
import { Bubble } from './Bubble';
import { MENU_ITEM_HEIGHT, MessageMenu } from './MessageMenu';
import { ReactionBar } from './ReactionBar';

function useMenuItems(message, isOwn) {
  const navigation = useNavigation();

  async function copyBody() {
    await Clipboard.setStringAsync(message.body);
    showToast('Message copied');
  }

  function reportMessage() {
    navigation.navigate('Report', { targetType: 'message', targetId: message.id });
  }

  return [
    message.body !== '' && { label: 'Copy', icon: 'copy-outline', onPress: copyBody },
    !isOwn && { label: 'Report', icon: 'flag-outline', tone: 'bad', onPress: reportMessage },
  ].filter(Boolean);
}

function useActionsLayout(anchor, menuItemCount) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return computeActionsLayout({
    anchor,
    bounds: { top: insets.top + SPACING.md, bottom: frame.height - insets.bottom - SPACING.md },
    menuHeight: menuItemCount * MENU_ITEM_HEIGHT * Math.max(1, fontScale),
  });
}

/** Lifts the bubble at `anchor` over a dimmed thread, between the reaction bar and its menu. */
export function MessageActions({ message, isOwn, anchor, isVisible, onClose, onClosed }) {
  const styles = useStyles();
  const userId = useCurrentUserId();
  const reactToMessage = useReactToMessage();
  const menuItems = useMenuItems(message, isOwn);
  const { top, bubbleHeight } = useActionsLayout(anchor, menuItems.length);

  function runAndClose(action) {
    // The layer takes presses while it fades out, and a second one would toggle a reaction back.
    if (isVisible) action();
    onClose();
  }

  function pickEmoji(emoji) {
    if (message.id) reactToMessage.mutate({ message, emoji });
    else showToast('You can react once this message is sent.', { tone: 'info' });
  }

  return (
    <ModalLayer
      isVisible={isVisible}
      label="Message actions"
      animationIn="fadeIn"
      animationOut="fadeOut"
      onClose={onClose}
      onClosed={onClosed}
    >
      <DismissArea onPress={onClose} />
      <View style={[styles.column, isOwn && styles.ownColumn, { top }]}>
        <ReactionBar
          selectedEmoji={findOwnEmoji(message, userId)}
          onPick={(emoji) => runAndClose(() => pickEmoji(emoji))}
        />
        <View
          aria-hidden
          style={[styles.bubble, { width: Math.ceil(anchor.width), maxHeight: bubbleHeight }]}
        >
          <Bubble message={message} isOwn={isOwn} />
        </View>
        {menuItems.length > 0 && (
          <MessageMenu items={menuItems} onSelect={({ onPress }) => runAndClose(onPress)} />
        )}
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  column: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'flex-start',
    gap: ACTIONS_GAP,
    pointerEvents: 'box-none',
  },
  ownColumn: { alignItems: 'flex-end' },
  bubble: { overflow: 'hidden' },
}));
