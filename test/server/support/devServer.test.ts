import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, it } from 'vitest';
import { backendContext } from '../../support/backendContext';
import { generateId, generatePhoneNumber } from '../../support/builders';
import { devServer, readVerificationCode } from '../../support/testBackend';

const { objectStorage, pushSender, smsSender } = backendContext;

async function uploadObject({ body = 'hello', contentType = 'image/png' } = {}) {
  const key = `students/${generateId('student')}/photo.png`;
  const url = await objectStorage.signUploadUrl(key, 'image/png', 5);
  const { status } = await fetch(url, { method: 'PUT', body, headers: { 'content-type': contentType } });
  return { key, status };
}

describe('dev server', () => {
  it('keeps a sent SMS', async () => {
    const phone = generatePhoneNumber();

    await smsSender.send(phone, 'Your code is 123456');

    expect(await readVerificationCode(phone)).toBe('123456');
  });

  it('keeps a sent push', async () => {
    const userId = generateId('user');

    await pushSender.send(userId, 'Title', 'Body', { url: 'engawa://offers', badgeCount: 1 });

    expect(await devServer.listPushes(userId)).toMatchObject([{ title: 'Title', badgeCount: 1 }]);
  });

  it('serves a byte range of an uploaded object', async () => {
    const { key } = await uploadObject();

    const url = await objectStorage.signDownloadUrl(key, 60);
    const response = await fetch(url, { headers: { range: 'bytes=1-3' } });

    expect(await response.text()).toBe('ell');
  });

  it.each([{ body: 'too long' }, { contentType: 'text/html' }])(
    'refuses an upload with %o',
    async (upload) => {
      expect((await uploadObject(upload)).status).toBe(403);
    },
  );

  it('refuses an expired download URL', async () => {
    const { key } = await uploadObject();

    const response = await fetch(await objectStorage.signDownloadUrl(key, -1));

    expect(response.status).toBe(403);
  });

  it('lists an object until it is deleted', async () => {
    const { key } = await uploadObject();
    expect(await objectStorage.listObjects(key)).toMatchObject([{ key }]);

    await objectStorage.deleteObject(key);

    expect(await objectStorage.listObjects(key)).toEqual([]);
  });

  it('prints on A4 paper', async () => {
    const data = await devServer.printPdf('<p>Résumé</p>');

    const page = await (await getDocument({ data }).promise).getPage(1);

    expect(page.view.slice(2)).toEqual([expect.closeTo(595, -1), expect.closeTo(842, -1)]);
  });

  it('embeds the Japanese font in a PDF', async () => {
    const data = await devServer.printPdf('<p style="font-family: Noto Sans JP">履歴書</p>');

    expect(Buffer.from(data).includes('NotoSansJP')).toBe(true);
  });
});
