const START = Buffer.from([0xff, 0xd8]);
const [BASELINE_FRAME, HUFFMAN_TABLES, QUANTIZATION, RESTARTS] = [0xc0, 0xc4, 0xdb, 0xdd];
const [SCAN, END, COMMENT] = [0xda, 0xd9, 0xfe];
const PIXEL_SEGMENTS = new Set([BASELINE_FRAME, HUFFMAN_TABLES, QUANTIZATION, RESTARTS, SCAN]);

// These say what colours the numbers stand for. The lengths leave no room for a preview picture.
const COLOUR_SEGMENTS = new Map([
  [0xe0, { name: "JFIF\0", length: 18 }],
  [0xe2, { name: "ICC_PROFILE\0" }],
  [0xee, { name: "Adobe", length: 16 }],
]);

function describesColours(segment) {
  const { name, length = segment.length } = COLOUR_SEGMENTS.get(segment[1]) ?? {};
  return name && segment.length === length && segment.toString("latin1", 4, 16).startsWith(name);
}

const isRestart = (marker) => marker >= 0xd0 && marker <= 0xd7;
const isMetadata = (marker) => marker === COMMENT || (marker >= 0xe0 && marker <= 0xef);

/** Inside a scan, 0xff is followed by a zero or by a restart marker. */
function markerAfterScan(jpeg, start) {
  let position = jpeg.indexOf(0xff, start);
  while (position >= 0 && (jpeg[position + 1] === 0 || isRestart(jpeg[position + 1])))
    position = jpeg.indexOf(0xff, position + 2);
  return position;
}

/**
 * A baseline JPEG's pixels and colours, copied without decoding. All else is left behind, including
 * the videos and second pictures that phones append. Gives nothing for any other layout.
 */
export function withoutMetadata(jpeg) {
  const kept = [START];
  let position = START.length;
  let marker;
  while (marker !== SCAN) {
    if (jpeg[position] !== 0xff || position + 4 > jpeg.length) return;
    marker = jpeg[position + 1];
    const segment = jpeg.subarray(position, position + 2 + jpeg.readUInt16BE(position + 2));
    if (PIXEL_SEGMENTS.has(marker) || describesColours(segment)) kept.push(segment);
    else if (!isMetadata(marker)) return;
    position += segment.length;
  }
  const end = markerAfterScan(jpeg, position);
  if (end < 0 || jpeg[end + 1] !== END) return;
  return Buffer.concat([...kept, jpeg.subarray(position, end + 2)]);
}
