import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { List } from './List';

function createList(names) {
  return <List data={names} keyExtractor={(name) => name} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('a layout event that arrives after its row was removed is ignored', async () => {
  await render(createList(['first', 'second', 'third']));
  const { onLayout } = screen.getByText('third').parent.props;
  await screen.rerender(createList(['first']));
  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } })).not.toThrow();
});
