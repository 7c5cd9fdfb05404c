import {Passkey} from 'react-native-passkey';
import {expectLoggedError} from '../../../../dev/testing/loggedErrors';
import {passkeyClient} from './passkeyClient';

test('a completed prompt passes the credential through', async () => {
  const credential = {
    id: 'id',
    rawId: 'id',
    response: {clientDataJSON: 'data', attestationObject: 'object'},
  };
  jest.spyOn(Passkey, 'create').mockResolvedValue(credential);

  expect(await passkeyClient.createCredential({})).toEqual({
    status: 'completed',
    credential,
  });
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'failed'],
  ['BadConfiguration', 'failed'],
])('the rejection %s gives %s', async (error, status) => {
  jest.spyOn(Passkey, 'get').mockRejectedValue({error});

  expect(await passkeyClient.getCredential({})).toEqual({status});
  expectLoggedError(error);
});
