import type { BiteServices } from '../bites/biteServices';
import { createNotifeeReminders } from './createNotifeeReminders';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePhotoStorage } from './nativePhotoStorage';

export function createNativeBiteServices(): BiteServices {
  return {
    photoPicker: nativePhotoPicker,
    photoStorage: nativePhotoStorage,
    reminders: createNotifeeReminders(),
  };
}
