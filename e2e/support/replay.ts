// Watching a replay's pictures in the browser.
import { expect, type Locator, type Page } from '@playwright/test';

export const pictureOf = (page: Page, camera: string) =>
  page.getByTestId(`pane-${camera}`).locator('video').filter({ visible: true });

export const secondsShown = (picture: Locator) =>
  picture.evaluate((video: HTMLVideoElement) => video.currentTime);

/** A running clock proves little, so this compares the pixels of frames that were presented. */
export async function expectFramesToAdvance(picture: Locator) {
  const pictures = new Set<string>();
  const look = async () => {
    const pixels = await picture.evaluate(async (video: HTMLVideoElement) => {
      await new Promise((presented) => video.requestVideoFrameCallback(presented));
      const canvas = Object.assign(document.createElement('canvas'), { width: 160, height: 90 });
      canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL();
    });
    return pictures.add(pixels).size;
  };
  await expect.poll(look, { intervals: [50] }).toBeGreaterThanOrEqual(5);
}
