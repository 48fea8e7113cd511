import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

function getTextContent(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

/** Returns the text of each chip on screen, such as `4m 32s`. */
export function getChipTexts(container = screen) {
  return container.queryAllByTestId('countdown-chip').map(getTextContent);
}

export function getChipFills(container = screen) {
  return container
    .queryAllByTestId('countdown-chip')
    .map((chip) => StyleSheet.flatten(chip.props.style).backgroundColor);
}

export function getRouteNumbers(container = screen) {
  return container.queryAllByTestId('route-number').map(getTextContent);
}
