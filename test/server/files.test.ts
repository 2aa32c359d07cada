import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { requireFileType } from '@/server/features/files/contentType';
import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import { createProject, createSite, submitRecce, uploadDocument, uploadPhoto } from '@/test/support/builders';
import { createUniqueJpeg, createUniquePdf } from '@/test/support/sampleFiles';
import { setUpServer } from '@/test/support/setUpServer';
import { countStoredFiles } from '@/test/support/storedFiles';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const project = await createProject(administrator);

function sendPhoto(bytes: Uint8Array, clientRef: string = randomUUID()) {
  return administrator.send('uploadPhoto', { body: { clientRef }, file: { fileName: 'photo.jpg', bytes } });
}

function downloadFile(actor: Actor, { id }: { id: string }, size?: 'thumbnail') {
  return actor.send('downloadFile', { id, query: { size } });
}

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

/** Returns a JPEG of a few hundred bytes whose header declares `sidePixels` × `sidePixels`. */
function createDecompressionBomb(sidePixels: number): Buffer {
  const bytes = createUniqueJpeg();
  const frameHeaderOffset = bytes.toString('latin1').search(/\xff[\xc0-\xc2]/);
  bytes.writeUInt16BE(sidePixels, frameHeaderOffset + 5);
  bytes.writeUInt16BE(sidePixels, frameHeaderOffset + 7);
  return bytes;
}

test('finds an image header that extends past the first chunk', async () => {
  const jpeg = createUniqueJpeg();

  expect(await requireFileType([jpeg.subarray(0, 20), jpeg.subarray(20)], 'photo')).toMatchObject({
    mime: 'image/jpeg',
  });
});

describe('an upload', () => {
  test('is served back unchanged from its fileUrl', async () => {
    const bytes = createUniqueJpeg();
    const { fileUrl } = await uploadPhoto(administrator, bytes);

    const response = await server.app.inject({
      url: fileUrl,
      headers: { authorization: `Bearer ${administrator.token}` },
    });

    expect(response.rawPayload).toEqual(bytes);
  });

  test('is served with the type of its content, whatever its name', async () => {
    const document = await uploadDocument(administrator, createUniquePdf(), 'कोटेशन.html');

    const { headers } = await downloadFile(administrator, document);

    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': `attachment; filename*=UTF-8''${encodeURIComponent('कोटेशन.html')}.pdf`,
      'x-content-type-options': 'nosniff',
    });
  });

  test('is stored once when it is sent several times concurrently', async () => {
    const [bytes, clientRef] = [createUniqueJpeg(), randomUUID()];
    const initialFileCount = await countStoredFiles(server.config.fileDirectory);

    const responses = await Promise.all(Array.from({ length: 5 }, () => sendPhoto(bytes, clientRef)));

    expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
    expect(await countStoredFiles(server.config.fileDirectory)).toBe(initialFileCount + 1);
  });

  test('is refused when its clientRef belongs to other content', async () => {
    const { photoRef } = await uploadPhoto(administrator);

    expect((await sendPhoto(createUniqueJpeg(), photoRef)).body.code).toBe('client_ref_reused');
  });

  test.each([
    ['HTML', Buffer.from('<!doctype html><script>alert(1)</script>')],
    ['SVG', Buffer.from('<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a PDF', createUniquePdf()],
    ['an empty file', Buffer.alloc(0)],
  ])('of %s named .jpg is refused as a photo', async (_, bytes) => {
    expect((await sendPhoto(bytes)).body.code).toBe('unsupported_file_type');
  });

  test('with a damaged image header is refused', async () => {
    expect((await sendPhoto(createUniqueJpeg().subarray(0, 20))).body.code).toBe('unreadable_file');
  });

  test('above 50 megapixels is refused with that limit', async () => {
    const { body } = await sendPhoto(createDecompressionBomb(60_000));

    expect(body).toMatchObject({ code: 'limit_exceeded', message: expect.stringContaining('50 megapixels') });
  });

  test('above 15 MB is refused with that limit', async () => {
    const { body } = await sendPhoto(Buffer.concat([createUniqueJpeg()], LIMITS.uploadBytes + 1));

    expect(body).toMatchObject({ code: 'limit_exceeded', message: expect.stringContaining('15 MB') });
  });
});

describe('a thumbnail', () => {
  test('is upright and at most 480 pixels long', async () => {
    const rotatedJpeg = await createImage(1600, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const photo = await uploadPhoto(administrator, rotatedJpeg);

    const { bytes } = await downloadFile(administrator, photo, 'thumbnail');

    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 360, height: 480 });
  });

  test('is kept after its first request', async () => {
    const photo = await uploadPhoto(administrator);
    await downloadFile(administrator, photo, 'thumbnail');
    await server.fileStore.deleteFile(photo.id);

    expect((await downloadFile(administrator, photo, 'thumbnail')).statusCode).toBe(200);
  });

  test('is made from the readable part of a truncated image', async () => {
    const jpeg = await createImage(1600, 1200).jpeg().toBuffer();
    const photo = await uploadPhoto(administrator, jpeg.subarray(0, jpeg.length / 2));

    expect((await downloadFile(administrator, photo, 'thumbnail')).statusCode).toBe(200);
  });

  test('of a PDF is refused', async () => {
    const document = await uploadDocument(administrator);

    expect((await downloadFile(administrator, document, 'thumbnail')).body.code).toBe('unsupported_file_type');
  });
});

describe('access to a file', () => {
  async function submitNorthPhoto() {
    const surveyor = await createMember(administrator, 'Field executive', { scopeType: 'region', scopeIds: ['North'] });
    const site = await createSite(administrator, project, { region: 'North' });
    const photo = await uploadPhoto(surveyor);
    await submitRecce(surveyor, site, {
      elements: [{ type: 'Vinyl', widthCm: 90, heightCm: 60, qty: 1, photos: [photo] }],
    });
    return { surveyor, site, photo };
  }

  test('is limited to its uploader until a record refers to it', async () => {
    const photo = await uploadPhoto(await createMember(administrator, 'Field executive'));

    expect((await downloadFile(administrator, photo)).statusCode).toBe(404);
  });

  test('extends to those who see the site of its visit', async () => {
    const { photo } = await submitNorthPhoto();

    expect((await downloadFile(administrator, photo)).statusCode).toBe(200);
  });

  test("ends when the site leaves the uploader's scope", async () => {
    const { surveyor, site, photo } = await submitNorthPhoto();

    await administrator.call('updateSite', { id: site.id, body: { region: 'South' } });

    expect((await downloadFile(surveyor, photo, 'thumbnail')).statusCode).toBe(404);
  });

  test('ends when the membership is deactivated', async () => {
    const { surveyor, photo } = await submitNorthPhoto();

    await administrator.call('updateMembership', { id: surveyor.membershipId, body: { active: false } });

    expect((await downloadFile(surveyor, photo)).statusCode).toBe(404);
  });
});
