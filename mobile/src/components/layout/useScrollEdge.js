import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '../ui/Divider';

/**
 * Returns `scrollEdge`, a hairline to render above a scroll view, and that view's `onScroll`.
 * The line shows only while content is scrolled under it.
 */
export function useScrollEdge() {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    scrollEdge: <Divider style={!isScrolled && styles.hidden} />,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
