import { createRange } from '../arrays';

/** Names are wider than tall, so a tile is judged by the largest box of this shape inside it. */
const LABEL_ASPECT_RATIO = 1.5;
const MAX_TILE_HEIGHT = 160;

interface GridArea {
  width: number;
  height: number;
  gap: number;
  minTileSize: number;
}

/** Returns the size of the largest tiles that all fit `area`, adding columns as needed. */
export const layOutTiles = (tileCount: number, { width, height, gap, minTileSize }: GridArea) => {
  const getTileLength = (totalLength: number, count: number) =>
    (totalLength - gap * (count - 1)) / count;
  const candidates = createRange(tileCount).map((index) => {
    const columnCount = index + 1;
    const tileWidth = Math.floor(getTileLength(width, columnCount));
    const tileHeight = Math.floor(getTileLength(height, Math.ceil(tileCount / columnCount)));
    return {
      size: { width: tileWidth, height: Math.min(tileHeight, MAX_TILE_HEIGHT) },
      touchSize: Math.min(tileWidth, tileHeight, minTileSize),
      labelSize: Math.min(tileWidth / LABEL_ASPECT_RATIO, tileHeight),
    };
  });
  const isBetter = (candidate: (typeof candidates)[number], best: (typeof candidates)[number]) =>
    (candidate.touchSize - best.touchSize || candidate.labelSize - best.labelSize) > 0;
  return candidates.reduce((best, candidate) => (isBetter(candidate, best) ? candidate : best))
    .size;
};
