// Converts the photo on stdin to stdout. Its argument is the longest edge in pixels.
import { buffer as readStream } from 'node:stream/consumers';
import { convertToUprightJpeg } from './convert-photo';

const photo = await readStream(process.stdin);
process.stdout.write(
  await convertToUprightJpeg(photo, Number(process.argv[2])),
);
