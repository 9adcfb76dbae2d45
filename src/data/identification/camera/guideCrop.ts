/** The side of a captured still, in pixels. */
export const STILL_SIZE = 640;

export interface Size {
  width: number;
  height: number;
}

/** A camera view with a square framing guide at its centre, in points. */
export interface GuideLayout extends Size {
  guideSide: number;
}

export interface Crop extends Size {
  x: number;
  y: number;
}

/**
 * Returns the pixels of `frame` that lie inside the guide, when the frame covers the view.
 * `isSideways` means that the frame is displayed after a quarter turn.
 */
export function getGuideCrop(frame: Size, isSideways: boolean, layout: GuideLayout): Crop {
  'worklet';
  const displayedWidth = isSideways ? frame.height : frame.width;
  const displayedHeight = isSideways ? frame.width : frame.height;
  const pixelsPerPoint = Math.min(displayedWidth / layout.width, displayedHeight / layout.height);
  const side = Math.floor(Math.min(layout.guideSide * pixelsPerPoint, frame.width, frame.height));
  return {
    x: Math.floor((frame.width - side) / 2),
    y: Math.floor((frame.height - side) / 2),
    width: side,
    height: side,
  };
}
