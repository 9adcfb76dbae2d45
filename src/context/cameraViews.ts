export type CameraViews = object;
