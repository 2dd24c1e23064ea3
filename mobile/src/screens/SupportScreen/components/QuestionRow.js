import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

export function QuestionRow({ question, answer }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={question}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="quiet" size={18} />
          }
        />
      </Touchable>
      {isExpanded && (
        <Text tone="quiet" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
