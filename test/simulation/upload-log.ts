interface SentRecord {
  id: string;
  taken_at?: string;
  recorded_at?: string;
  clock_offset_ms: number;
  time_verified: boolean;
}

/** What a server has answered for. The database lacks the points that it refused. */
export function createUploadLog() {
  const answeredPointIds = new Set<string>();
  const unverifiedTimesById = new Map<string, number>();

  function addAnsweredBatch(requestBody: Buffer): void {
    const { punches = [], points = [] }: Record<string, SentRecord[]> =
      JSON.parse(String(requestBody));
    points.forEach(point => answeredPointIds.add(point.id));
    for (const record of [...punches, ...points]) {
      if (!record.time_verified) {
        const ownTime = Date.parse(record.taken_at ?? record.recorded_at ?? '');
        unverifiedTimesById.set(record.id, ownTime + record.clock_offset_ms);
      }
    }
  }

  return { answeredPointIds, unverifiedTimesById, addAnsweredBatch };
}
