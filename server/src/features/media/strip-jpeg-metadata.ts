// Marker codes, from ITU-T T.81, table B.1. Each follows the byte 0xff.
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
/** Says how to read the colours, so a file that has it is re-encoded. */
const ADOBE_SEGMENT = 0xee;
/** The baseline frame header, Huffman and quantization tables, and restart interval. */
const IMAGE_SEGMENTS = [0xc0, 0xc4, 0xdb, 0xdd];

function isMetadataSegment(code: number): boolean {
  const isApplicationSegment = code >= 0xe0 && code <= 0xef;
  return code === COMMENT || (isApplicationSegment && code !== ADOBE_SEGMENT);
}

/** Inside a scan, 0xff is followed by a stuffed zero or by a restart marker. */
function isPartOfScan(code = -1): boolean {
  return code === 0 || (code >= 0xd0 && code <= 0xd7);
}

/** The offset after the end-of-image marker, if that marker ends the scan. */
function findImageEnd(jpeg: Buffer, scanOffset: number): number | undefined {
  let offset = jpeg.indexOf(MARKER_PREFIX, scanOffset);
  while (offset >= 0 && isPartOfScan(jpeg[offset + 1])) {
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 2);
  }
  return offset > scanOffset && jpeg[offset + 1] === END_OF_IMAGE
    ? offset + 2
    : undefined;
}

/**
 * Copies only the segments that hold the picture, and so drops all metadata and
 * whatever follows the image. Returns undefined for anything but a complete
 * baseline JPEG with one scan.
 */
export function stripJpegMetadata(jpeg: Buffer): Buffer | undefined {
  const parts = [jpeg.subarray(0, 2)];
  let offset = 2;
  while (offset + 4 <= jpeg.length && jpeg[offset] === MARKER_PREFIX) {
    const code = jpeg.readUInt8(offset + 1);
    const segmentEnd = offset + 2 + jpeg.readUInt16BE(offset + 2);
    if (code === START_OF_SCAN) {
      const imageEnd = findImageEnd(jpeg, segmentEnd);
      return imageEnd
        ? Buffer.concat([...parts, jpeg.subarray(offset, imageEnd)])
        : undefined;
    }
    if (IMAGE_SEGMENTS.includes(code)) {
      parts.push(jpeg.subarray(offset, segmentEnd));
    } else if (!isMetadataSegment(code)) {
      return undefined;
    }
    offset = segmentEnd;
  }
  return undefined;
}
