import type { ImagePickerAsset } from 'expo-image-picker';
import { pressButton } from './appSteps';
import { setLibrarySelection } from './mocks/expoImagePicker';
import { devServer } from './testBackend';

/** On the Résumé tab. */
export async function addFromLibrary(...assets: ImagePickerAsset[]) {
  setLibrarySelection(assets);
  await pressButton('Add a photo or video');
  await pressButton('Choose from library');
}

export async function listStudentFiles(studentId: string) {
  return (await devServer.listObjects(`students/${studentId}/`)).map(({ key }) => key);
}
