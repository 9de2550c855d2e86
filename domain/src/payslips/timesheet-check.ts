/** Two decimals of an hour, rounded or cut off, still identify the minute. */
export function toOvertimeMinutes(hours: number): number {
  return Math.round(hours * 60);
}
