import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { saveDraft, useDraft } from '../../../outbox/draftStore';
import { SPACING } from '../../../theme/tokens';

const OPENING_QUESTIONS = [
  'Is this space still available?',
  'Could I come and see it first?',
  'How does access work?',
];

export function EmptyThread({ conversationId }) {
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
          {OPENING_QUESTIONS.map((question) => (
            <Chip
              key={question}
              label={question}
              onPress={() => saveDraft(conversationId, question)}
            />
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
