import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { UiProviders } from '../UiProviders';
import { MonthList } from './MonthList';

const ITEMS = ['first', 'second', 'third'].map((id) => ({ id, date: '2026-12-01' }));
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 64 } } };

const renderList = (items) => (
  <UiProviders appearance="light">
    <MonthList items={items} renderRow={({ id }) => <Text>{id}</Text>} />
  </UiProviders>
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores a layout event that arrives after its row was removed', () => {
  jest.useFakeTimers();
  render(renderList(ITEMS));
  const onLastRowLayout = findLayoutHandler(screen.getByText('third'));
  screen.rerender(renderList(ITEMS.slice(0, 1)));
  expect(() => onLastRowLayout(LAYOUT_EVENT)).not.toThrow();
});
