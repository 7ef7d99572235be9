const PREFERRED_TILE_WIDTH = 150;
/** Above this scale, a tile's pills would hide a photo that is a third of a phone wide. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

export function getTileColumnCount(windowWidth: number, fontScale: number): number {
  const minColumnCount = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3;
  const tileWidth = PREFERRED_TILE_WIDTH * Math.max(1, fontScale);
  return Math.max(minColumnCount, Math.floor(windowWidth / tileWidth));
}
