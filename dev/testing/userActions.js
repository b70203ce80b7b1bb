import {fireEvent, screen} from '@testing-library/react-native';

/** Presses an element of a renderScreen view and waits for its queries, but not for a dialog that the press opens. */
export async function pressElement({runOperation}, role, name) {
  const element = await screen.findByRole(role, {name, disabled: false});
  await runOperation(() => {
    fireEvent.press(element);
  });
}

/** Replaces the text of the input with this label, and waits for the view's queries. */
export function enterText({runOperation}, label, text) {
  return runOperation(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
