import {expectLoggedError} from '../../../dev/testing/loggedErrors';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {MAX_ATTACHMENT_BYTES} from '../../domain/attachments/attachments';
import {BLANK_SHARE_FIELDS} from '../../domain/transactionForm/shares';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import {
  discardOpenForm,
  getOpenForm,
  pickAttachments,
  storeOpenForm,
  wasPickInterrupted,
} from './openForm';

async function storeFormWithPhoto() {
  const context = await startSignedInPhone();
  const form: OpenForm = {
    formId: '3b0c7f0e-5d53-4c5e-9d0a-6f1f6f3c2a11',
    original: null,
    addedAttachments: [await context.phone.takePhoto()],
    removedAttachmentIds: [],
    fields: {
      type: 'expense',
      amountText: '45.',
      amountCurrency: 'USD',
      date: '2026-01-05',
      categoryId: null,
      paymentMethodId: null,
      description: '',
      ...BLANK_SHARE_FIELDS,
    },
  };
  await context.phone.dispatch(storeOpenForm(form));
  return {...context, form};
}

describe('the open form', () => {
  it('is restored with its photo after termination', async () => {
    const {phone, fileStore, form} = await storeFormWithPhoto();

    await phone.restartApp();

    expect(phone.dispatch(getOpenForm())).toEqual(form);
    expect(fileStore.listPaths('documents')).toHaveLength(1);
  });

  it('is restored only for its user', async () => {
    const {server, phone, form} = await storeFormWithPhoto();

    await phone.switchUser(server.admin);
    expect(phone.dispatch(getOpenForm())).toBeNull();

    await phone.switchUser(server.staff);
    expect(phone.dispatch(getOpenForm())).toEqual(form);
  });

  it('is not restored if the app was terminated just after saving it', async () => {
    const {phone, keyValueStore, form} = await storeFormWithPhoto();
    jest.spyOn(keyValueStore, 'removeItem').mockResolvedValueOnce();
    await phone.saveForm({formId: form.formId});

    await phone.restartApp();

    expect(phone.dispatch(getOpenForm())).toBeNull();
  });

  it('is discarded with its photo', async () => {
    const {phone, fileStore} = await storeFormWithPhoto();

    await phone.dispatch(discardOpenForm());

    expect(phone.dispatch(getOpenForm())).toBeNull();
    expect(fileStore.listPaths('documents')).toEqual([]);
  });
});

describe('picking receipts', () => {
  it.each([
    [{mime: 'application/octet-stream'}, 'unsupported_type'],
    [{imageSize: {width: 1500, height: 2001}}, 'image_not_resized'],
    [{bytes: MAX_ATTACHMENT_BYTES + 1}, 'file_too_large'],
  ])(
    'rejects a file with %j as %s and imports the others',
    async (properties, error) => {
      const {phone, attachmentPicker, fileStore} = await startSignedInPhone();
      const invalidFile = {
        ...attachmentPicker.createPickedFile(),
        ...properties,
      };
      attachmentPicker.results.photo_library = {
        status: 'picked',
        files: [invalidFile, attachmentPicker.createPickedFile()],
      };

      const result = await phone.dispatch(pickAttachments('photo_library', 5));

      expect(result).toMatchObject({
        attachments: [{mime: 'image/jpeg'}],
        errors: [error],
      });
      expect(fileStore.listPaths('documents')).toHaveLength(1);
    },
  );

  it('reports no interruption after a picker has closed', async () => {
    const {phone} = await storeFormWithPhoto();
    await phone.takePhoto();

    await phone.restartApp();

    expect(await phone.dispatch(wasPickInterrupted())).toBe(false);
  });

  it('reports a failed import', async () => {
    const {phone, fileStore} = await startSignedInPhone();
    jest
      .spyOn(fileStore, 'importFile')
      .mockRejectedValueOnce(new Error('No space left'));

    expect(await phone.dispatch(pickAttachments('camera', 1))).toEqual({
      status: 'failed',
    });
    expectLoggedError('No space left');
  });

  it('removes only orphaned files at launch', async () => {
    const {phone, fileStore} = await startSignedInPhone();
    await phone.setOnline(false);
    const queuedPhoto = await phone.takePhoto();
    await phone.saveForm({addedAttachments: [queuedPhoto]});
    await phone.takePhoto();

    await phone.restartApp();

    expect(fileStore.listPaths('documents')).toEqual([
      expect.stringContaining(queuedPhoto.id),
    ]);
  });
});
