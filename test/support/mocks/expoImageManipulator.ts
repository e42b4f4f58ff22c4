import { createDeviceFile } from './deviceFiles';

/** The decoded size of each image that can be opened, by URI. */
export const imageSizes = new Map<string, { width: number; height: number }>();

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** A saved file holds text that names its format and size, such as `jpeg 1600x1200`. */
function createContext(sourceUri: string) {
  let size = imageSizes.get(sourceUri);
  const context = {
    release: jest.fn(),
    resize(newSize: typeof size) {
      size = newSize;
      return context;
    },
    renderAsync() {
      if (!size) return Promise.reject(new Error(`failed to decode ${sourceUri}`));
      const { width, height } = size;
      function saveAsync({ format }: { format: string }) {
        return Promise.resolve({ uri: createDeviceFile(`${format} ${width}x${height}`) });
      }
      return Promise.resolve({ width, height, saveAsync, release: jest.fn() });
    },
  };
  return context;
}

export const ImageManipulator = { manipulate: createContext };
