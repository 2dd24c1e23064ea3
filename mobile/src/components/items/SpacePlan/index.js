import { assessFit, findHeightLimit, listExcessMessages } from '@stowhood/domain/item-fit';
import { View } from 'react-native';
import { createStyleHook } from '../../../theme/createStyleHook';
import { Notice } from '../../ui/Notice';
import { SideView } from './SideView';
import { TopView } from './TopView';

const TONE_BY_VERDICT = { fits: 'good', tight: 'caution', too_big: 'bad', unknown: 'info' };

function Verdict({ space, item }) {
  const { verdict, message } = assessFit(item, space);
  const otherExcesses = listExcessMessages(item, space).slice(1).join(' and ');
  return (
    <Notice
      tone={TONE_BY_VERDICT[verdict]}
      title={message}
      message={otherExcesses && `Also ${otherExcesses}.`}
    />
  );
}

/** Draws `space` to scale from above. With an `item`, adds it, its height and the verdict. */
export function SpacePlan({ space, item }) {
  const styles = useStyles();
  const heightLimit = findHeightLimit(space);
  const hasSideView = Boolean(heightLimit && item?.itemLengthFt && item.itemHeightFt);

  return (
    <View style={styles.plan}>
      <TopView space={space} item={item} />
      {hasSideView && <SideView item={item} limit={heightLimit} />}
      {item && <Verdict space={space} item={item} />}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ plan: { gap: spacing.lg } }));
