const PREFERRED_TILE_WIDTH = 150;
/** Above this scale, a tile's pills would hide a photo that is a third of a phone wide. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.3;
/** Below this window width, a tile's two pills would wrap and cover the centre of the photo. */
const MIN_THREE_COLUMN_WIDTH = 340;

export function getTileColumnCount(windowWidth: number, fontScale: number): number {
  const canFitThreeColumns =
    windowWidth >= MIN_THREE_COLUMN_WIDTH && fontScale <= MAX_THREE_COLUMN_FONT_SCALE;
  const minColumnCount = canFitThreeColumns ? 3 : 2;
  const tileWidth = PREFERRED_TILE_WIDTH * Math.max(1, fontScale);
  return Math.max(minColumnCount, Math.floor(windowWidth / tileWidth));
}
