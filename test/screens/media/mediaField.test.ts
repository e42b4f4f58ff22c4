import { screen } from '@testing-library/react-native';
import { confirmAction, pressButton } from '../../support/appSteps';
import { generateId } from '../../support/builders';
import { generateStorageKey } from '../../support/media';
import { listStudentFiles } from '../../support/mediaSteps';
import { createImageAsset, setLibrarySelection } from '../../support/mocks/expoImagePicker';
import { openResumeTab, openSection, waitForProfile } from '../../support/resumeScreens';

async function openPhotoField({ hasPhoto }: { hasPhoto: boolean }) {
  const id = generateId('student');
  await openResumeTab({ id, photoKey: hasPhoto ? generateStorageKey('students', id) : null });
  await openSection('Basic info');
  return id;
}

it('passes the key of the uploaded file to its form', async () => {
  const studentId = await openPhotoField({ hasPhoto: false });
  setLibrarySelection([createImageAsset()]);

  await pressButton('Add: Photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Replace' });

  const [photoKey] = await listStudentFiles(studentId);
  await waitForProfile(studentId, { photoKey, media: [] });
});

it('clears the key on a confirmed Remove', async () => {
  const studentId = await openPhotoField({ hasPhoto: true });

  await pressButton('Remove');
  await confirmAction('Remove your photo?', 'Delete');

  await waitForProfile(studentId, { photoKey: null });
});
