const WALKING_METERS_PER_MINUTE = 75;

export function getWalkingMinutes(distanceMeters: number): number {
  return distanceMeters / WALKING_METERS_PER_MINUTE;
}
