import type { PhotoPicker, PhotoStorage } from '../photos/photoServices';
import type { Reminders } from '../reminders/reminders';

export interface BiteServices {
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  reminders: Reminders;
}
