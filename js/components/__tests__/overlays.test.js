import {act, fireEvent, render, screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {BackHandler, Platform} from 'react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {Screen, SelectField, Text, UiProvider, useDialogs, useDiscardGuard} from '..';

const PROMPT_OPTIONS = {title: 'Put on hold', label: 'Reason', confirmLabel: 'Hold'};

function renderDialogs() {
  let dialogs;
  function DialogConsumer() {
    dialogs = useDialogs();
    return <Text>Screen content</Text>;
  }
  render(<DialogConsumer />, {wrapper: UiProvider});
  return async function openDialog(name, options) {
    const onResolve = jest.fn();
    await act(async () => {
      dialogs[name](options).then(onResolve);
    });
    return onResolve;
  };
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

afterEach(() => jest.restoreAllMocks());

describe('confirm', () => {
  const options = {title: 'Delete draft?', confirmLabel: 'Delete'};

  test.each([
    ['Delete', true],
    ['Cancel', false],
    ['Close', false],
  ])('resolves the %s button to %s', async (buttonName, expected) => {
    const onResolve = await renderDialogs()('confirm', options);

    await pressButton(buttonName);

    expect(onResolve).toHaveBeenCalledWith(expected);
  });

  test('resolves to false on the hardware back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onResolve = await renderDialogs()('confirm', options);

    await act(async () => addEventListener.mock.lastCall[1]());

    expect(onResolve).toHaveBeenCalledWith(false);
  });

  test('resolves to false when another dialog replaces it', async () => {
    const openDialog = renderDialogs();
    const onResolve = await openDialog('confirm', options);

    await openDialog('promptText', PROMPT_OPTIONS);

    expect(onResolve).toHaveBeenCalledWith(false);
  });

  test('hides the screen from screen readers while open', async () => {
    await renderDialogs()('confirm', options);

    expect(screen.queryByText('Screen content')).toBeNull();
  });
});

describe('promptText', () => {
  test('resolves to the trimmed text', async () => {
    const onResolve = await renderDialogs()('promptText', PROMPT_OPTIONS);

    fireEvent.changeText(screen.getByLabelText('Reason'), ' Rescan needed ');
    await pressButton('Hold');

    expect(onResolve).toHaveBeenCalledWith('Rescan needed');
  });

  test('rejects empty text when it is required', async () => {
    const onResolve = await renderDialogs()('promptText', PROMPT_OPTIONS);

    await pressButton('Hold');

    expect(screen.getByText('Fill this in to continue.')).toBeVisible();
    expect(onResolve).not.toHaveBeenCalled();
  });

  test('keeps the text when onSubmit throws', async () => {
    const onSubmit = () => Promise.reject({code: 'network'});
    await renderDialogs()('promptText', {...PROMPT_OPTIONS, onSubmit});

    fireEvent.changeText(screen.getByLabelText('Reason'), 'Rescan needed');
    await pressButton('Hold');

    expect(screen.getByText(/Can’t reach Trimline/)).toBeVisible();
    expect(screen.getByDisplayValue('Rescan needed')).toBeVisible();
  });

  test('asks before discarding typed text', async () => {
    await renderDialogs()('promptText', PROMPT_OPTIONS);

    fireEvent.changeText(screen.getByLabelText('Reason'), 'Rescan needed');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Rescan needed')).toBeVisible();
  });
});

describe('SelectField', () => {
  test('filters a long option list without regard to accents', async () => {
    const options = [
      ...range(10).map((index) => ({value: index, label: `Lab ${index}`})),
      {value: 'match', label: 'Muñoz Ortho'},
    ];
    const onChange = jest.fn();
    render(<SelectField label="Lab" options={options} value={null} onChange={onChange} />, {wrapper: UiProvider});

    await pressButton('Lab');
    fireEvent.changeText(screen.getByLabelText('Search'), 'munoz');
    fireEvent.press(screen.getByRole('radio'));

    expect(onChange).toHaveBeenCalledWith('match');
  });
});

describe('useDiscardGuard', () => {
  async function openGuardedScreen(onDiscard) {
    function GuardedScreen() {
      useDiscardGuard(true, {onDiscard});
      return <Screen title="Form" leading="close" />;
    }
    const {navigationRef} = await renderScreen(() => null, {routes: {Guarded: GuardedScreen}});
    await act(async () => navigationRef.navigate('Guarded'));
    await pressButton('Close');
    return navigationRef;
  }

  test('stays on the screen when the user keeps editing', async () => {
    const navigationRef = await openGuardedScreen();

    await pressButton('Keep editing');

    expect(navigationRef.getCurrentRoute().name).toBe('Guarded');
  });

  test('calls onDiscard and leaves when the user discards', async () => {
    const onDiscard = jest.fn();
    const navigationRef = await openGuardedScreen(onDiscard);

    await pressButton('Discard');

    expect(onDiscard).toHaveBeenCalledTimes(1);
    expect(navigationRef.getCurrentRoute().name).toBe('ScreenUnderTest');
  });
});
