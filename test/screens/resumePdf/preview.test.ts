import type { StudentProfile } from '@engawa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField } from '../../support/appSteps';
import { generateId } from '../../support/builders';
import { setIsOnline } from '../../support/mocks/netInfo';
import {
  createExportServices,
  openResumeTab,
  openSection,
  pressText,
  readProfile,
  waitForProfile,
} from '../../support/resumeScreens';

async function showPreview() {
  await pressText('Export PDF');
  await screen.findByLabelText('Résumé preview');
}

async function openPreview(overrides: Partial<StudentProfile> = {}, services = createExportServices()) {
  const student = await openResumeTab(overrides, services);
  await showPreview();
  return { student, ...services };
}

function getPreviewHtml(): string {
  return screen.getByLabelText('Résumé preview').props.source.html;
}

function buildPhotoFields() {
  const id = generateId('student');
  return { id, photoKey: `students/${id}/photo.jpg` };
}

describe('the preview', () => {
  it('prints the HTML that it shows', async () => {
    const { pdfPrinter } = await openPreview();

    await pressText('Export PDF');

    await waitFor(() => expect(pdfPrinter.printToFile).toHaveBeenCalledWith(getPreviewHtml()));
  });

  it('deletes the printed file once it has been shared', async () => {
    const { pdfPrinter } = await openPreview();

    await pressText('Export PDF');

    await waitFor(() => expect(pdfPrinter.deleteFile).toHaveBeenCalledWith('file:///printed.pdf'));
  });

  it('switches to era years', async () => {
    await openPreview({ birthDate: '2005-04-01' });

    await pressText('Era years');

    expect(getPreviewHtml()).toContain('平成17年4月1日生');
  });

  it('exports the English template under an English file name', async () => {
    const { fileSharer } = await openPreview();
    await pressText('English');

    await pressText('Export PDF');

    await waitFor(() => expect(fileSharer.shareFile).toHaveBeenCalledTimes(1));
    expect(fileSharer.shareFile.mock.lastCall[0].fileName).toMatch(/^Resume_Hana_Sato_/);
  });

  it('includes a draft that is waiting offline', async () => {
    await openResumeTab({}, createExportServices());
    setIsOnline(false);
    await openSection('Self-PR');
    await fillField('Your self-PR', 'Typed on the train');
    await pressText('Done');

    await showPreview();

    expect(getPreviewHtml()).toContain('Typed on the train');
  });

  it('names a section whose invalid draft is left out', async () => {
    await openResumeTab({}, createExportServices());
    await openSection('Basic info');
    await fillField('Email', 'sora@');
    fireEvent.press(screen.getByLabelText('Back'));

    await showPreview();

    expect(screen.getByText(/^Basic info has an entry to fix/)).toBeOnTheScreen();
  });

  it('leads from incomplete basic info to its form', async () => {
    await openPreview({ kana: '' });

    await pressText('Edit');

    expect(await screen.findByLabelText('Name in kana')).toBeOnTheScreen();
  });

  it('offers Retry when printing fails', async () => {
    const { pdfPrinter, fileSharer } = await openPreview();
    pdfPrinter.printToFile.mockRejectedValueOnce(new Error('disk is full'));
    await pressText('Export PDF');

    await pressText('Retry');

    await waitFor(() => expect(fileSharer.shareFile).toHaveBeenCalledTimes(1));
  });
});

describe('the photo', () => {
  it('is embedded as a data URL', async () => {
    await openPreview(buildPhotoFields());

    await waitFor(() => expect(getPreviewHtml()).toContain('src="data:image/jpeg;base64,PHOTO"'));
  });

  it('is reported as missing when it does not load', async () => {
    const services = createExportServices();
    services.pdfPrinter.loadJpegDataUrl.mockRejectedValue(new Error('download failed'));
    await openPreview(buildPhotoFields(), services);

    expect(await screen.findByText(/The photo didn't load/)).toBeOnTheScreen();
  });
});

describe('exporting while hidden', () => {
  it('unhides the profile when the student agrees', async () => {
    const { student } = await openPreview({ visible: false });
    await pressText('Export PDF');

    await pressText('Make visible');

    await waitForProfile(student.id, { visible: true });
  });

  it('exports nothing when the dialog is dismissed', async () => {
    const { pdfPrinter } = await openPreview({ visible: false });
    await pressText('Export PDF');

    fireEvent.press(await screen.findByTestId('modal-backdrop', { includeHiddenElements: true }));

    await waitFor(() => expect(screen.queryByText('Keep hidden')).toBeNull());
    expect(pdfPrinter.printToFile).not.toHaveBeenCalled();
  });

  it('exports and stays hidden when the student declines', async () => {
    const { student, fileSharer } = await openPreview({ visible: false });
    await pressText('Export PDF');

    await pressText('Keep hidden');

    await waitFor(() => expect(fileSharer.shareFile).toHaveBeenCalledTimes(1));
    expect((await readProfile(student.id)).visible).toBe(false);
  });
});
