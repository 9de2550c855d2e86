import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawFraction(): number {
    const hash = createHash('sha256').update(`${seed}/${drawCount++}`).digest();
    return hash.readUInt32BE() / 2 ** 32;
  }

  return {
    drawBoolean: (probability: number) => drawFraction() < probability,
    /** From 0 up to `limit`, exclusive. */
    drawInteger: (limit: number) => Math.floor(drawFraction() * limit),
  };
}
