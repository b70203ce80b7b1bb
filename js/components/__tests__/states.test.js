import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {ErrorBoundary, QueryState, Text, UiProvider} from '..';

function renderQueryState(query) {
  render(
    <NavigationContainer>
      <QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>
    </NavigationContainer>,
    {wrapper: UiProvider},
  );
}

describe('QueryState', () => {
  test('shows a skeleton while data is undefined', () => {
    renderQueryState({data: undefined});

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  });

  test('refetches a failed query on Retry', () => {
    const refetch = jest.fn();
    renderQueryState({data: undefined, isError: true, error: {code: 'timeout'}, refetch});

    fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps loaded data visible after a failed refetch', () => {
    renderQueryState({data: 'Loaded', isError: true});

    expect(screen.getByText('Loaded')).toBeVisible();
  });

  test('reports null data as a removed record', () => {
    renderQueryState({data: null});

    expect(screen.getByText('No longer available')).toBeVisible();
  });
});

test('ErrorBoundary renders its children again on Retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableChild() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(<UnstableChild />, {wrapper: ErrorBoundary});

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Recovered')).toBeVisible();
  consoleError.mockRestore();
});
