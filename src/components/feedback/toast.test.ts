import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/controls';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

/** Reports `height` to the nearest view around the button `name` that measures itself. */
async function reportHeight(name: string, height: number) {
  fireEvent(await screen.findByRole('button', {name}), 'layout', {
    nativeEvent: {layout: {height}},
  });
}

async function openForm() {
  await pressButton('Add entry');
  fireEvent.changeText(await screen.findByLabelText(/^Amount/), '45.50');
}

function expectClearance(height: number) {
  expect(screen.getByTestId('toast-clearance')).toHaveStyle({height});
}

/** The tab bar, the margin and the button. */
const ADD_BUTTON_CLEARANCE = 56 + 16 + 56;

beforeEach(async () => {
  await renderSignedInApp('staff');
  await reportHeight('Add entry', 56);
});

test('toasts stay above the + button', () => {
  expectClearance(ADD_BUTTON_CLEARANCE);
});

test('toasts stay above a tall footer', async () => {
  await openForm();

  await reportHeight('Submit', 200);

  expectClearance(200);
});

test('a control on an unfocused screen reserves no clearance', async () => {
  await openForm();

  await reportHeight('Submit', ADD_BUTTON_CLEARANCE - 1);

  expectClearance(ADD_BUTTON_CLEARANCE - 1);
});
