import { readFileSync } from 'node:fs';

/** The share of the frame's width that the image takes, so that it about fills the guide. */
const IMAGE_WIDTH_FRACTION = 0.34;

/** Gives the page a portrait webcam that shows test/images/`imageName`, through a CSS `filter`. */
export async function installFakeWebcam(page, imageName, filter = 'none') {
  const base64 = readFileSync(`test/images/${imageName}.jpg`, 'base64');
  await page.evaluate(
    async (options) => {
      const image = new Image();
      image.src = `data:image/jpeg;base64,${options.base64}`;
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 1080, height: 1920 });
      const context = canvas.getContext('2d');
      const side = canvas.width * options.widthFraction;
      context.filter = options.filter;
      context.drawImage(image, 0, 0, 100, 100, 0, 0, canvas.width, canvas.height);
      context.drawImage(image, (canvas.width - side) / 2, (canvas.height - side) / 2, side, side);
      const firstPixel = context.getImageData(0, 0, 1, 1);
      window.webcamTracks = [];
      navigator.mediaDevices.getUserMedia = async () => {
        const stream = canvas.captureStream();
        // The stream emits a frame when the canvas is written to.
        context.putImageData(firstPixel, 0, 0);
        const [track] = stream.getVideoTracks();
        track.getCapabilities = () => ({ torch: true });
        track.applyConstraints = async () => {};
        window.webcamTracks.push(track);
        return stream;
      };
    },
    { base64, filter, widthFraction: IMAGE_WIDTH_FRACTION },
  );
}

/** Makes the page's webcam fail with a DOMException named `errorName`. */
export function installFailingWebcam(page, errorName) {
  return page.evaluate((name) => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', name));
  }, errorName);
}
