// Renders media/ from artwork/. It needs rsvg-convert and ffmpeg: npx tsx dev/catalog/renderMedia.ts
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { buildSampleCatalog, SAMPLE_MEDIA_DIRECTORY } from './sampleCatalog';

const THUMBNAIL_OPTIONS = '-q:v 4 -update 1';
const CLIP_OPTIONS = '-c:v libx264 -preset veryfast -crf 28 -g 120 -movflags +faststart';

function runFfmpeg(pngImage: Buffer, outputOptions: string[], outputKey: string): void {
  const inputOptions = '-y -loglevel error -framerate 4 -i pipe:0'.split(' ');
  const outputPath = path.join(SAMPLE_MEDIA_DIRECTORY, outputKey);
  execFileSync('ffmpeg', [...inputOptions, ...outputOptions, outputPath], { input: pngImage });
}

/** Repeats the image under a clock, which makes the playback position visible. */
function buildClipFilter(durationS: number): string {
  const clockText = String.raw`'%{eif\:t/60\:d}\:%{eif\:mod(t\,60)\:d\:2}'`;
  return [
    'scale=640:360',
    'format=yuv420p',
    'loop=loop=-1:size=1',
    `trim=duration=${durationS}`,
    `drawtext=text=${clockText}:x=30:y=30:fontsize=28:fontcolor=white:box=1:boxcolor=black:boxborderw=10`,
  ].join(',');
}

for (const { id, durationS, mediaKey, thumbKey } of buildSampleCatalog(Date.now())) {
  const artworkPath = path.join(__dirname, 'artwork', `${id}.svg`);
  const pngImage = execFileSync('rsvg-convert', ['--width', '1280', artworkPath]);
  runFfmpeg(pngImage, THUMBNAIL_OPTIONS.split(' '), thumbKey);
  runFfmpeg(pngImage, ['-vf', buildClipFilter(durationS), ...CLIP_OPTIONS.split(' ')], mediaKey);
}
