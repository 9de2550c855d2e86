import type { Page } from '@muster/domain/api/pagination';
import { getIntervalBounds } from '@muster/domain/attendance/input-bounds';
import { groupBy } from '@muster/domain/collections/group-by';
import type { PunchListQuery } from '@muster/domain/punches/admin-endpoints';
import { listPairedEvents, pairPunches } from '@muster/domain/punches/pairing';
import { getPunchStatus } from '@muster/domain/punches/review-status';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import { DAY_MS } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { fillPage } from '../../core/db/fill-page';
import type { Database } from '../../core/db/query';
import { requireRecord } from '../../core/errors';
import { runWrite, type Write } from '../../core/writes/run-write';
import { loadHistoriesByEmployee } from '../attendance/history-queries';
import { getFlagGroups } from './field-flag-queries';
import { listPunchRows } from './queries';
import {
  findPunches,
  listReviewCandidates,
  markReviewed,
  type ReviewQuery,
} from './review-queries';

const STATUSES_BY_FILTER = {
  accepted: ['accepted', 'flagged'],
  rejected: ['refused'],
};

/**
 * A stored `punch_order` is only the answer that the phone got. This clears it
 * where a later arrival, a correction or a roster change has made the punch count.
 */
async function resolveRefusals(
  db: Database,
  punches: AdminPunch[],
): Promise<AdminPunch[]> {
  const unpairedByUtcDay = groupBy(
    punches.filter(punch => punch.rejection_code === 'punch_order'),
    punch => Math.floor(Date.parse(punch.taken_at ?? '') / DAY_MS) * DAY_MS,
  );
  const countedPunches = new Set<AdminPunch>();
  for (const [startMs, dayPunches] of unpairedByUtcDay) {
    const histories = await loadHistoriesByEmployee(
      db,
      dayPunches.map(punch => punch.employee_id),
      getIntervalBounds({ startMs, endMs: startMs + DAY_MS }),
    );
    const countedIds = new Set(
      [...histories.values()]
        .flatMap(history => listPairedEvents(pairPunches(history)))
        .map(event => event.id),
    );
    dayPunches
      .filter(punch => countedIds.has(punch.id))
      .forEach(punch => countedPunches.add(punch));
  }
  return punches.map(punch =>
    countedPunches.has(punch) ? { ...punch, rejection_code: null } : punch,
  );
}

async function filterByStatus(
  db: Database,
  page: Page<AdminPunch>,
  statuses: string[] | undefined,
): Promise<Page<AdminPunch>> {
  const items = (await resolveRefusals(db, page.items)).filter(
    punch => !statuses || statuses.includes(getPunchStatus(punch)),
  );
  return { ...page, items };
}

export function listPunches(
  { db }: Context,
  actor: AdminActor,
  query: PunchListQuery,
): Promise<Page<AdminPunch>> {
  const statuses = query.status && STATUSES_BY_FILTER[query.status];
  return fillPage(query, async page =>
    filterByStatus(
      db,
      await listPunchRows(db, actor, { ...query, ...page }),
      statuses,
    ),
  );
}

/** The refused and the flagged punches, newest arrival first. */
export function listPunchesForReview(
  { db }: Context,
  actor: AdminActor,
  query: ReviewQuery,
): Promise<Page<AdminPunch>> {
  const statuses = query.status ? [query.status] : ['refused', 'flagged'];
  return fillPage(query, async page =>
    filterByStatus(
      db,
      await listReviewCandidates(db, actor, { ...query, ...page }),
      statuses,
    ),
  );
}

/** Throws a 404 unless every id is one of the company's punches, refused or not. */
export async function getPunches(
  db: Database,
  companyId: string,
  ids: string[],
): Promise<AdminPunch[]> {
  const punches = await findPunches(db, companyId, ids);
  const punchesById = new Map(punches.map(punch => [punch.id, punch]));
  return resolveRefusals(
    db,
    [...new Set(ids)].map(id =>
      requireRecord(punchesById.get(id), `punch ${id}`),
    ),
  );
}

export async function getPunch(
  db: Database,
  companyId: string,
  id: string,
): Promise<AdminPunch> {
  const [punch] = await getPunches(db, companyId, [id]);
  return requireRecord(punch, 'punch');
}

/** Returns how many of `punches` had not been reviewed before. */
export async function saveReview(
  write: Write,
  punches: AdminPunch[],
): Promise<number> {
  const unreviewed = punches.filter(punch => punch.reviewed_at === null);
  const ids = unreviewed.map(punch => punch.id);
  await markReviewed(write.db, write.actor.companyId, ids, write.now);
  for (const punch of unreviewed) {
    write.recordAudit('punch', punch, 'review');
  }
  return ids.length;
}

/** The id of a group's inbox row stands for the group, unless `ids` picks others from it. */
async function getPunchesWithGroups(
  { db, actor }: Write,
  ids: string[],
): Promise<AdminPunch[]> {
  const punches = await getPunches(db, actor.companyId, ids);
  const groups = await getFlagGroups(db, actor.companyId, punches);
  const namedIds = new Set(ids);
  const earlierIds = [...namedIds]
    .map(id => groups.get(id)?.slice(1) ?? [])
    .filter(groupIds => !groupIds.some(id => namedIds.has(id)))
    .flat();
  return [...punches, ...(await getPunches(db, actor.companyId, earlierIds))];
}

export function reviewPunches(
  context: Context,
  actor: AdminActor,
  ids: string[],
): Promise<{ reviewed_count: number }> {
  return runWrite(context, actor, async write => {
    const punches = await getPunchesWithGroups(write, ids);
    return { reviewed_count: await saveReview(write, punches) };
  });
}
