import { writeFile } from 'node:fs/promises';
import qrcode from 'qrcode';
import sharp from 'sharp';

const GREY = 128;

/** Writes the video that Chromium's fake camera plays on a loop, at one frame a second. */
export function cameraPlaying(file) {
  function play({ width, height }, frames) {
    const colour = Buffer.alloc((width * height) / 2, GREY);
    const parts = frames.flatMap((brightness) => ['FRAME\n', brightness, colour]);
    return writeFile(file, [`YUV4MPEG2 W${width} H${height} F1:1 Ip A1:1 C420jpeg\n`, ...parts]);
  }

  return {
    showGreyWall: (size = { width: 640, height: 480 }) =>
      play(size, [Buffer.alloc(size.width * size.height, GREY)]),

    /** Holds each code in view for four seconds. */
    async showCodes(...texts) {
      const size = { width: 640, height: 480 };
      const frames = [];
      for (const text of texts) {
        const code = await qrcode.toBuffer(text, { width: 440 });
        const frame = await sharp(code)
          .resize({ ...size, fit: 'contain', background: 'white' })
          .removeAlpha()
          .greyscale()
          .raw()
          .toBuffer();
        frames.push(frame, frame, frame, frame);
      }
      await play(size, frames);
    },
  };
}
