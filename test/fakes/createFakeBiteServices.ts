import { encode } from 'jpeg-js';

const ANDROID_PENDING_LIMIT = 50;

/** A grey JPEG file of 8 by 8 pixels. */
export const SAMPLE_JPEG_BASE64 = encode({
  width: 8,
  height: 8,
  data: Buffer.alloc(8 * 8 * 4, 128),
}).data.toString('base64');

/** `files` maps file names to base64. Changing `directory` acts as an iOS update. */
function createFakePhotoStorage() {
  const files = new Map();
  const photoStorage = {
    files,
    directory: '/documents',
    writePhoto: jest.fn(async (fileName, base64) => void files.set(fileName, base64)),
    readPhoto: jest.fn(async (fileName) => {
      if (!files.has(fileName)) throw new Error(`No photo has fileName ${fileName}.`);
      return files.get(fileName);
    }),
    deletePhoto: jest.fn(async (fileName) => void files.delete(fileName)),
    listPhotos: jest.fn(async () => [...files.keys()]),
    getPhotoUri: (fileName) => `file://${photoStorage.directory}/${fileName}`,
  };
  return photoStorage;
}

/** Like Notifee, it rejects a past time and silently drops what exceeds the platform's limit. */
function createFakeReminders(clock) {
  const scheduled = new Map();
  const listeners = new Set();
  let hasUnreportedTap = false;
  const getPending = () =>
    [...scheduled.values()]
      .filter(({ triggerTime }) => triggerTime > clock.getNow().toMillis())
      .sort((a, b) => a.triggerTime - b.triggerTime);
  return {
    getPending,
    clearPending: () => scheduled.clear(),
    /** Taps a reminder. Before the app has launched, this is the tap that launches it. */
    openReminder() {
      hasUnreportedTap = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
    scheduleReminder: jest.fn(async (reminder) => {
      if (reminder.triggerTime <= clock.getNow().toMillis()) {
        throw new Error(`triggerTime ${reminder.triggerTime} is in the past.`);
      }
      if (getPending().length < ANDROID_PENDING_LIMIT) {
        scheduled.set(reminder.notificationId, reminder);
      }
    }),
    cancelReminder: jest.fn(async (notificationId) => void scheduled.delete(notificationId)),
    listReminders: jest.fn(async () => getPending()),
    addOpenListener(listener) {
      listeners.add(listener);
      if (hasUnreportedTap) listener();
      hasUnreportedTap = false;
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeBiteServices({ clock }) {
  return {
    photoPicker: {
      pickImage: jest.fn(async () => SAMPLE_JPEG_BASE64),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    photoStorage: createFakePhotoStorage(),
    reminders: createFakeReminders(clock),
  };
}
