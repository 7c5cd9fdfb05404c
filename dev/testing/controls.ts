import {fireEvent, screen} from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

/** Presses a control of any role. On a long list, this is faster than `pressButton`. */
export async function pressControl(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}
