import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RowList } from '../../src/components/RowList';

const renderRow = ({ item }) => <Text>{item}</Text>;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a layout event from a row that was removed from the data', () => {
  render(<RowList data={['A', 'B', 'C']} renderItem={renderRow} />);
  const staleLayoutHandler = findLayoutHandler(screen.getByText('C'));

  screen.rerender(<RowList data={['A']} renderItem={renderRow} />);

  const layout = { x: 0, y: 0, width: 390, height: 64 };
  expect(() => staleLayoutHandler({ nativeEvent: { layout } })).not.toThrow();
});
