import type { PositionFix } from '../../../src/device/position';

const WALKING_METERS_PER_SECOND = 1.4;
const METERS_PER_DEGREE_OF_LATITUDE = 111_320;
const LEG_DURATION_MS = 300_000;

/** Follows a street grid: north and east alternate every `LEG_DURATION_MS`. */
export function advanceAlongRoute(
  position: PositionFix,
  fromMs: number,
  toMs: number,
): PositionFix {
  const meters =
    (Math.max(0, toMs - fromMs) / 1000) * WALKING_METERS_PER_SECOND;
  const degrees = meters / METERS_PER_DEGREE_OF_LATITUDE;
  const isHeadingNorth = Math.floor(fromMs / LEG_DURATION_MS) % 2 === 0;
  if (isHeadingNorth) {
    return { ...position, lat: position.lat + degrees };
  }
  const longitudeScale = Math.cos((position.lat * Math.PI) / 180);
  return { ...position, lng: position.lng + degrees / longitudeScale };
}
