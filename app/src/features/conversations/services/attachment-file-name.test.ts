import { expect, it } from 'vitest';
import { getAttachmentFileName } from './attachment-file-name';

it.each([
  ['فاتورة (2).pdf', 'application/pdf', 'فاتورة (2).pdf'],
  ['../../secret.db', 'application/pdf', '__.._secret.db'],
  ['photo\u202Egpj.exe', 'application/pdf', 'photo_gpj.exe'],
  [null, 'audio/ogg; codecs=opus', 'audio.ogg'],
  [null, 'audio/mpeg', 'audio.mp3'],
])('fileName=%s with mime=%s is saved as %s', (fileName, mime, expected) => {
  expect(getAttachmentFileName({ fileName, mime })).toBe(expected);
});
