import {detectMime, validatePickedFile} from './pickedFiles';

test.each([
  ['a PDF', '%PDF-1.7', null],
  ['an empty file', '', 'file_empty'],
  ['a renamed Word file', 'PK\x03\x04', 'not_pdf'],
  ['a renamed photo', '\xff\xd8\xff\xe0', 'not_pdf'],
])('%s that is picked as a document', (_name, text, expectedError) => {
  const content = Uint8Array.from(text, character => character.charCodeAt(0));
  const file = {mime: detectMime(content), bytes: content.length};

  expect(
    validatePickedFile({...file, uri: 'file:///1.pdf', imageSize: null}),
  ).toBe(expectedError);
});

test.each([
  [266, 2000, 'image_too_long'],
  [2000, 266, 'image_too_long'],
  [400, 2000, null],
  [300, 1999, null],
  [1500, 2001, 'image_not_resized'],
])(
  'an image of %i by %i pixels has the error %s',
  (width, height, expectedError) => {
    const file = {uri: 'file:///1.jpg', mime: 'image/jpeg', bytes: 400};

    expect(validatePickedFile({...file, imageSize: {width, height}})).toBe(
      expectedError,
    );
  },
);
