import type { MediaKind } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { prepareMediaFile } from '../../data/media/prepareMediaFile';
import { useAction } from '../../data/useAction';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { PickRequest } from '../../services/media/MediaPicker';
import type { MediaFile } from '../../services/media/MediaStore';
import { useServices } from '../../services/useServices';
import { showFailure } from '../../stores/feedbackStore';
import { offerCameraSettings } from './offerCameraSettings';

const CAMERA_ICONS = { image: 'camera-outline', video: 'videocam-outline' } as const;

interface MediaPickerOptions {
  kinds: readonly MediaKind[];
  selectionLimit?: number;
  /** Called for each file that is within the limits. An error that it throws is shown to the user. */
  onPick: (file: MediaFile) => void;
}

interface MediaPickerControls {
  openPicker: () => void;
  /** True from the choice of a source until the last image has been shrunk. */
  isPicking: boolean;
  /** Render this once. */
  pickerSheet: ReactElement;
}

/** Offers the library and the camera, and explains a denied permission or a file that breaks a limit. */
export function useMediaPicker({
  kinds,
  selectionLimit = 1,
  onPick,
}: MediaPickerOptions): MediaPickerControls {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const getErrorMessage = useErrorMessage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const pickFiles = useAction(async (request: Omit<PickRequest, 'selectionLimit'>) => {
    if (request.source === 'camera' && !(await mediaPicker.requestCameraPermission())) {
      void offerCameraSettings(t);
      return;
    }
    // One at a time, because each photo is decoded at its full size.
    for (const asset of await mediaPicker.pickAssets({ ...request, selectionLimit })) {
      await prepareMediaFile(mediaPicker, asset)
        .then(onPick)
        .catch((error: unknown) => showFailure(getErrorMessage(error)));
    }
  });

  const pickerSheet = (
    <ActionSheet
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      title={t(`media.addTitle.${kinds.length > 1 ? 'any' : (kinds[0] ?? 'any')}`)}
      actions={[
        {
          icon: 'images-outline',
          label: t('media.chooseFromLibrary'),
          onPress: () => pickFiles.run({ source: 'library', kinds }),
        },
        // Android's camera opens for either photos or videos, never both.
        ...kinds.map((kind) => ({
          icon: CAMERA_ICONS[kind],
          label: t(`media.capture.${kind}`),
          onPress: () => pickFiles.run({ source: 'camera', kinds: [kind] }),
        })),
      ]}
    />
  );

  return { openPicker: () => setIsSheetOpen(true), isPicking: pickFiles.isPending, pickerSheet };
}
