import { screen } from '@testing-library/react-native';

/** The texts in front that match, in the order that they were laid out. */
export function textsLike(pattern: RegExp) {
  const rowOf = (node) => node && (node.props.index ?? rowOf(node.parent));
  return screen
    .queryAllByText(pattern)
    .sort((a, b) => (rowOf(a) ?? -1) - (rowOf(b) ?? -1))
    .map((node) => node.children.join(''));
}
