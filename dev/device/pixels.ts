const BYTES_PER_PIXEL = 4;

/** Converts RGBA pixels from premultiplied to straight alpha, in place. */
export function unpremultiplyAlpha(rgba: Uint8ClampedArray): void {
  for (let offset = 0; offset < rgba.length; offset += BYTES_PER_PIXEL) {
    const alpha = rgba[offset + 3];
    if (!alpha || alpha === 255) continue;
    for (let index = offset; index < offset + 3; index++) rgba[index] = ((rgba[index] ?? 0) * 255) / alpha;
  }
}

/** One BT.601 luma byte per RGBA pixel. */
export function convertToLuma(rgba: Uint8ClampedArray): Uint8Array {
  return Uint8Array.from({ length: rgba.length / BYTES_PER_PIXEL }, (_, index) => {
    const [red = 0, green = 0, blue = 0] = rgba.subarray(index * BYTES_PER_PIXEL);
    return Math.round(0.299 * red + 0.587 * green + 0.114 * blue);
  });
}
