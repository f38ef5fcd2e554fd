/** A `test` whose Chromium plays files as its microphone and camera. The app's code is the real one. */

import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Browser } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './environment';
import { test as base } from './fixtures';

const MICROPHONE_FILE_NAME = 'microphone.wav';
const CAMERA_FILE_NAME = 'camera.mjpeg';
const CAMERA_FRAME_SIZE = { width: 720, height: 960 };
const WORDS_PER_MINUTE = '150';
const WAV_HEADER_BYTES = 44;
/** Two seconds of 16-bit samples at 22,050 Hz. */
const LEADING_SILENCE_BYTES = 88_200;

/** The file plays from the moment the microphone opens, so silence covers the recorder's start. */
function synthesizeSpeech(text: string) {
  const wav = execFileSync('espeak-ng', ['-v', 'en-us', '-s', WORDS_PER_MINUTE, '--stdout', text], {
    maxBuffer: Infinity,
  });
  // A streamed WAV file states no real length, so its header needs no correction.
  return Buffer.concat([
    wav.subarray(0, WAV_HEADER_BYTES),
    Buffer.alloc(LEADING_SILENCE_BYTES),
    wav.subarray(WAV_HEADER_BYTES),
  ]);
}

export function drawPlate(plate: string) {
  return `<div style="width:520px;border:6px solid #111;border-radius:16px;background:#f4f4f4;
      font:bold 96px/130px sans-serif;text-align:center">
    <div style="background:#1d3fa8;color:#fff;font:bold 24px/40px sans-serif">BRASIL</div>${plate}
  </div>`;
}

export function drawNote(lines: string[]) {
  return `<div style="width:460px;padding:40px;background:#fdf8e4;color:#1b2a6b;rotate:-2deg;
      font:italic 44px/80px serif">${lines.join('<br>')}</div>`;
}

/** One JPEG frame is a valid Motion JPEG file. */
async function renderCameraFrame(browser: Browser, html: string, path: string) {
  const page = await browser.newPage({ viewport: CAMERA_FRAME_SIZE });
  await page.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center;
    background:linear-gradient(#7b8794,#323f4b)">${html}</body>`);
  await page.screenshot({ path, type: 'jpeg' });
  await page.close();
}

interface MediaFixtures {
  /** Sets what the microphone says each time it opens, and allows the app to open it. */
  setMicrophoneSpeech: (text: string) => Promise<void>;
  /** Sets the HTML that the camera sees each time it opens, and allows the app to open it. */
  setCameraScene: (html: string) => Promise<void>;
}

export const test = base.extend<MediaFixtures, { mediaDirectory: string }>({
  mediaDirectory: [
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(join(tmpdir(), `ditofeito-${browserName}-media-`));
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ mediaDirectory }, provide) =>
    provide({
      ...CHROMIUM_OPTIONS,
      args: [
        ...CHROMIUM_OPTIONS.args,
        `--use-file-for-fake-audio-capture=${join(mediaDirectory, MICROPHONE_FILE_NAME)}%noloop`,
        `--use-file-for-fake-video-capture=${join(mediaDirectory, CAMERA_FILE_NAME)}`,
      ],
    }),
  setMicrophoneSpeech: ({ context, mediaDirectory }, provide) =>
    provide(async (text) => {
      await writeFile(join(mediaDirectory, MICROPHONE_FILE_NAME), synthesizeSpeech(text));
      await context.grantPermissions(['microphone']);
    }),
  setCameraScene: ({ browser, context, mediaDirectory }, provide) =>
    provide(async (html) => {
      await renderCameraFrame(browser, html, join(mediaDirectory, CAMERA_FILE_NAME));
      await context.grantPermissions(['camera']);
    }),
});
