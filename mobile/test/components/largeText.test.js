import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { TextRow } from '../../src/components/layout/TextRow';

function measureTextBasis(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  render(<TextRow />);
  const [textColumn] = screen.toJSON().children;
  screen.unmount();
  return StyleSheet.flatten(textColumn.props.style).flexBasis;
}

test('the width that a TextRow reserves for text grows with the font scale', () => {
  expect(measureTextBasis(2) / measureTextBasis(1)).toBe(2);
});
