import { screen } from '@testing-library/react-native';
import { backendContext } from '../support/backendContext';
import { createStudent } from '../support/creators';
import { addFromLibrary } from '../support/mediaSteps';
import { createVideoAsset } from '../support/mocks/expoImagePicker';
import { renderApp } from '../support/renderApp';

it('check 11: a 90-second video is rejected with the length message', async () => {
  const student = await createStudent(backendContext);
  const { mediaStore } = await renderApp({ userId: student.id, url: 'engawa://resume' });
  const uploadSpy = jest.spyOn(mediaStore, 'upload');

  await addFromLibrary(createVideoAsset(90_000));

  expect(await screen.findByText(/^Videos can be up to 60 seconds long/)).toBeOnTheScreen();
  expect(uploadSpy).not.toHaveBeenCalled();
});
