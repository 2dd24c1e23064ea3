import { needsContactWarning } from '@stowhood/domain/contact-details';
import { countCharacters, validateText } from '@stowhood/domain/field-rules';
import { MESSAGE_RULES } from '@stowhood/domain/messages';
import { TextInput, View } from 'react-native';
import { useCurrentUser } from '../../../api/me';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { useBlockActions } from '../../../hooks/useBlockActions';
import { saveDraft, useDraft } from '../../../outbox/draftStore';
import { enqueueMessage } from '../../../outbox/outboxStore';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useTheme } from '../../../theme/useTheme';
import { useAttachments } from '../useAttachments';
import { AttachmentTray } from './AttachmentTray';

function MessageForm({ conversation }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const attachments = useAttachments(conversation.id);
  const draft = useDraft(conversation.id);
  const body = draft.trim();
  const errorMessage = validateText(body, MESSAGE_RULES.body);
  const hasContent = body !== '' || attachments.assets.length > 0;

  async function sendDraft() {
    saveDraft(conversation.id, '');
    await attachments.enqueueAssets();
    if (body) enqueueMessage(conversation.id, { body });
  }

  return (
    <>
      {needsContactWarning(body, conversation.booking?.status) && (
        <Notice
          tone="caution"
          title="Sharing contact details?"
          message="You can still send this, but the terms forbid paying outside Stowhood."
        />
      )}
      {errorMessage && (
        <Notice
          tone="bad"
          message={`${errorMessage} This one has ${countCharacters(body).toLocaleString('en-US')}.`}
        />
      )}
      <AttachmentTray assets={attachments.assets} onRemove={attachments.removeAsset} />
      <View style={styles.row}>
        <IconButton
          icon="image-outline"
          label="Attach photos"
          variant="tinted"
          onPress={attachments.pickAssets}
        />
        <TextInput
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={colors.quietText}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          multiline
          value={draft}
          onChangeText={(text) => saveDraft(conversation.id, text)}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isDisabled={!hasContent || Boolean(errorMessage)}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

/** Only this subtree reads the draft, so typing does not re-render the thread. */
export function Composer({ conversation }) {
  const user = useCurrentUser();
  const { unblockUser, isPending } = useBlockActions();
  const { restriction, counterpart } = conversation;

  if (user.status === 'suspended') {
    return (
      <Notice tone="caution" message="You can’t send messages while your account is suspended." />
    );
  }
  if (!restriction) return <MessageForm conversation={conversation} />;

  const unblockAction = {
    label: 'Unblock',
    isLoading: isPending,
    onPress: () => unblockUser(counterpart),
  };
  return (
    <Notice
      message={restriction.message}
      action={restriction.code === 'blocked_by_you' ? unblockAction : undefined}
    />
  );
}

const useStyles = createStyleHook(({ colors, fonts, sizes, spacing, text }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: text.body.fontSize,
  },
}));
