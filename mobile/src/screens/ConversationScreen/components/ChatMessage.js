import { needsContactWarning } from '@stowhood/domain/contact-details';
import { formatClockTime } from '@stowhood/domain/relative-times';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Badge } from '../../../components/ui/Badge';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useBubbleGestures } from '../useBubbleGestures';
import { Bubble } from './Bubble';
import { DeliveryMark, SendFailure } from './DeliveryMark';
import { ReactionChip } from './ReactionChip';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'React, copy or report' },
];

export function ChatMessage({
  rowKey,
  message,
  isOwn,
  isSelected,
  deliveryState,
  startsGroup,
  endsGroup,
  counterpartName,
  bookingStatus,
  onSelect,
  onViewPhoto,
}) {
  const styles = useStyles();
  const { body, photo, localPhoto, reactions, sentAt } = message;
  const viewPhoto = photo ? () => onViewPhoto(photo.id) : undefined;
  const { bubbleRef, gesture, pressStyle, openActions } = useBubbleGestures({
    onTap: viewPhoto,
    onOpenActions: (anchor) => onSelect({ rowKey, message, isOwn, anchor, isVisible: true }),
  });

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate' && viewPhoto) viewPhoto();
    else openActions();
  }

  const content = [(photo || localPhoto) && 'Photo', body].filter(Boolean).join(', ');
  return (
    <View style={[styles.message, isOwn && styles.ownMessage, startsGroup && styles.groupStart]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          ref={bubbleRef}
          collapsable={false}
          accessible
          role="button"
          aria-label={`${isOwn ? 'You' : counterpartName}, ${formatClockTime(sentAt)}: ${content}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.bounded}
        >
          <Animated.View style={[pressStyle, isSelected && styles.hidden]}>
            <Bubble message={message} isOwn={isOwn} startsGroup={startsGroup} />
          </Animated.View>
        </View>
      </GestureDetector>
      {reactions.length > 0 && (
        <ReactionChip
          reactions={reactions}
          counterpartName={counterpartName}
          onPress={openActions}
        />
      )}
      {needsContactWarning(body, bookingStatus) && (
        <Badge
          icon="warning"
          tone="caution"
          label="Keep payments on Stowhood"
          style={styles.warning}
        />
      )}
      {deliveryState === 'failed' ? (
        <SendFailure entry={message} />
      ) : (
        endsGroup && <DeliveryMark sentAt={sentAt} deliveryState={deliveryState} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  message: { alignItems: 'flex-start', marginTop: 3 },
  ownMessage: { alignItems: 'flex-end' },
  groupStart: { marginTop: spacing.md },
  bounded: { maxWidth: '82%' },
  hidden: { opacity: 0 },
  warning: { marginTop: spacing.xs },
}));
