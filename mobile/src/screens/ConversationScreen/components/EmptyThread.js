import { describeItemSize } from '@stowhood/domain/item-presets';
import { ITEM_NOUNS } from '@stowhood/domain/item-suggestions';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { saveDraft, useDraft } from '../../../outbox/draftStore';
import { useStoredItem } from '../../../session/storedItemStore';
import { SPACING } from '../../../theme/tokens';

const OPENING_QUESTIONS = [
  'Is this space still available?',
  'Could I come and see it first?',
  'How does access work?',
];

/** Each is `{ label, text }`. The answer to “What are you storing?” adds one that gives its size. */
function listOpeners(item) {
  const openers = OPENING_QUESTIONS.map((question) => ({ label: question, text: question }));
  const size = item && describeItemSize(item).toLowerCase();
  if (!size) return openers;
  const text = `I’d like to store ${ITEM_NOUNS[item.itemCategory]} (${size}). Would that fit?`;
  return [{ label: 'Would my things fit?', text }, ...openers];
}

export function EmptyThread({ conversationId }) {
  const openers = listOpeners(useStoredItem());
  const hasDraft = useDraft(conversationId) !== '';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title="Say hello"
        message="Tell the host what you’d like to store, and from when."
      />
      {!hasDraft && (
        <View style={styles.questions}>
          {openers.map(({ label, text }) => (
            <Chip key={label} label={label} onPress={() => saveDraft(conversationId, text)} />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingBottom: SPACING.sm },
  questions: { alignItems: 'flex-end' },
});
