import {fireEvent, screen} from '@testing-library/react-native';
import type {Role} from '../../src/types/api.generated';
import type {TestServer} from './createTestServer';
import {renderSignedInApp} from './renderApp';

export async function pressRow(index: number) {
  const row = (await screen.findAllByTestId('transaction-row'))[index];
  if (!row) {
    throw new Error(`No transaction row at index ${index}`);
  }
  fireEvent.press(row);
}

export async function openOnlyTransaction(role: Role, server: TestServer) {
  const app = await renderSignedInApp(role, server);
  await pressRow(0);
  await screen.findByText('History');
  return app;
}
