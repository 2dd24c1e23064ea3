import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { Align, Edge, Errata, FlexDirection, Gutter, loadYoga, Wrap } from 'yoga-layout/load';

const CHARACTER_WIDTH_EM = 0.55;

// The styles that decide widths and line breaks. Others are ignored.
const STYLE_SETTERS = {
  alignItems: (node, value) => node.setAlignItems(Align[toEnumKey(value)]),
  flex: (node, value) => node.setFlex(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexDirection: (node, value) => node.setFlexDirection(FlexDirection[toEnumKey(value)]),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexWrap: (node, value) => node.setFlexWrap(Wrap[toEnumKey(value)]),
  gap: (node, value) => node.setGap(Gutter.All, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  padding: (node, value) => node.setPadding(Edge.All, value),
  paddingHorizontal: (node, value) => node.setPadding(Edge.Horizontal, value),
  width: (node, value) => node.setWidth(value),
  minWidth: (node, value) => node.setMinWidth(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
};

function toEnumKey(styleValue) {
  return styleValue.replace(/(?:^|-)(.)/g, (_match, letter) => letter.toUpperCase());
}

function createTextMeasurer(text, { fontSize }) {
  const lineHeight = fontSize * Dimensions.get('window').fontScale;
  const lineWidth = text.length * lineHeight * CHARACTER_WIDTH_EM;
  return (maxWidth) => ({ width: lineWidth > maxWidth ? maxWidth : lineWidth, height: lineHeight });
}

function getAbsoluteTop(node) {
  return node ? node.getComputedTop() + getAbsoluteTop(node.getParent()) : 0;
}

/**
 * Lays out the rendered element, `width` points wide, with a phone's flexbox engine. Resolves to
 * the `{ top, width }` of each Text by its content. Text sizes are estimated from their length.
 */
export async function measureWithYoga(width) {
  const { Config, Node } = await loadYoga();
  const config = Config.create();
  // As React Native configures it.
  config.setErrata(Errata.All);
  const textEntries = [];

  function buildNode({ type, props, children }) {
    const node = Node.create(config);
    const style = StyleSheet.flatten([props.style]);
    for (const [name, value] of Object.entries(style)) STYLE_SETTERS[name]?.(node, value);
    if (type === 'Text') {
      const text = children?.join('') ?? '';
      node.setMeasureFunc(createTextMeasurer(text, style));
      textEntries.push([text, node]);
    } else {
      children?.forEach((child, index) => node.insertChild(buildNode(child), index));
    }
    return node;
  }

  buildNode({ props: { style: { width } }, children: [screen.toJSON()] }).calculateLayout();
  const getFrame = (node) => ({ top: getAbsoluteTop(node), width: node.getComputedWidth() });
  return Object.fromEntries(textEntries.map(([text, node]) => [text, getFrame(node)]));
}
