import { CODE_RESEND_SECONDS } from '@stowhood/domain/account';
import { useEffect, useState } from 'react';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Counts down from `sentAt` (epoch milliseconds), then offers to resend the code. */
export function ResendButton({ sentAt, isLoading, onPress }) {
  const styles = useStyles();
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = CODE_RESEND_SECONDS - Math.floor(Math.max(0, now - sentAt) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    // Reads the clock on each tick, because timers stop while the user is in their mail app.
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (isWaiting) {
    return (
      <Text variant="small" tone="quiet" align="center" style={styles.countdown}>
        You can ask for a new code in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="quiet"
      size="small"
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
}));
