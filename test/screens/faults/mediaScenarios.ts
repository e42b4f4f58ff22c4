import { pressButton } from '../../support/appSteps';
import { generateId } from '../../support/builders';
import { buildMediaItem, generateStorageKey } from '../../support/media';
import { openResumeTab, openSection } from '../../support/resumeScreens';
import { createConfirmedSubmit, queryDocuments, type WriteScenario } from './scenarioSteps';

export const MEDIA_SCENARIOS: Record<string, WriteScenario> = {
  "a gallery item's deletion": {
    channel: 'transaction',
    async openScreen() {
      const id = generateId('student');
      const remainingItem = buildMediaItem(id, 'image');
      await openResumeTab({ id, media: [buildMediaItem(id, 'image'), remainingItem] });
      await pressButton('Photo 1');
      return queryDocuments('studentProfiles', { __name__: id, media: [remainingItem] });
    },
    submit: createConfirmedSubmit('Delete', 'Delete this photo?'),
    successText: 'Deleted',
  },
  "a gallery item's new position": {
    channel: 'transaction',
    async openScreen() {
      const id = generateId('student');
      const media = [buildMediaItem(id, 'image'), buildMediaItem(id, 'image'), buildMediaItem(id, 'image')];
      await openResumeTab({ id, media });
      await pressButton('Photo 3');
      return queryDocuments('studentProfiles', { __name__: id, media: [media[0], media[2], media[1]] });
    },
    submit: () => pressButton('Move earlier'),
    successText: /^3 of 10 photos/,
  },
  "a résumé photo's removal": {
    channel: 'transaction',
    async openScreen() {
      const id = generateId('student');
      await openResumeTab({ id, photoKey: generateStorageKey('students', id) });
      await openSection('Basic info');
      return queryDocuments('studentProfiles', { __name__: id, photoKey: null });
    },
    submit: createConfirmedSubmit('Remove', 'Remove your photo?', 'Delete'),
    successText: 'Basic info',
  },
};
