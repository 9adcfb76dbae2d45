import type { BiteServices } from '../../src/data/bites/biteServices';
import type { CoreServices } from '../../src/data/services';
import { previewPhotoPicker, previewPhotoStorage } from './previewPhotos';
import { createPreviewReminders } from './createPreviewReminders';

export function createPreviewBiteServices({ clock }: CoreServices): BiteServices {
  return {
    photoPicker: previewPhotoPicker,
    photoStorage: previewPhotoStorage,
    reminders: createPreviewReminders(clock),
  };
}
