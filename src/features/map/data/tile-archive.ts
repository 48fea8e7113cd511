export const TILE_ARCHIVE_FILE_NAME = 'hong-kong.pmtiles';
export const ARCHIVE_HEADER_BYTE_COUNT = 127;

/** `PMTiles` followed by the format version, 3. */
const SIGNATURE = 'PMTiles\x03';
/** Each is followed by the section's length; both are little-endian uint64. */
const SECTION_OFFSET_POSITIONS = [8, 24, 40, 56];

function readUint64(view: DataView, position: number): number {
  return (
    view.getUint32(position, true) +
    view.getUint32(position + 4, true) * 2 ** 32
  );
}

/**
 * Returns whether a file of `fileByteCount` bytes holds every section that its
 * PMTiles v3 `header` declares. MapLibre Native can abort on a truncated file.
 */
export function isArchiveComplete(
  header: Uint8Array,
  fileByteCount: number
): boolean {
  if (header.length < ARCHIVE_HEADER_BYTE_COUNT) return false;
  const signature = String.fromCharCode(...header.slice(0, SIGNATURE.length));
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  return (
    signature === SIGNATURE &&
    SECTION_OFFSET_POSITIONS.every(
      (position) =>
        readUint64(view, position) + readUint64(view, position + 8) <=
        fileByteCount
    )
  );
}
