import { compareMetric, type AppointmentStatus, type Project } from '@tafaddal/domain';
import { APPOINTMENTS } from '@server/infrastructure/firestore/collections';
import { countDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { assertRecordAccess } from '@server/shared/assert-record-access';
import { filterByPeriod, getPeriods, type Period } from './periods';

async function countVisits(
  project: Stored<Project>,
  period: Period,
): Promise<{ visitCount: number; noShowPercent: number | null }> {
  const appointments = filterByPeriod(getCollection(project.ref, APPOINTMENTS), 'start', period);
  const countStatus = (status: AppointmentStatus): Promise<number> =>
    countDocuments(appointments.where('status', '==', status));
  const [visitCount, noShowCount] = await Promise.all([countStatus('done'), countStatus('no_show')]);
  const markedCount = visitCount + noShowCount;
  return { visitCount, noShowPercent: markedCount > 0 ? (noShowCount * 100) / markedCount : null };
}

export const getVisits = defineProcedure('getVisits', async ({ input, project, caller, now }) => {
  assertRecordAccess(caller, 'appointments');
  const periods = getPeriods(input.periodDays, project.timezone, now);
  const [current, previous] = await Promise.all([
    countVisits(project, periods.current),
    countVisits(project, periods.previous),
  ]);
  return {
    visits: compareMetric(current.visitCount, previous.visitCount),
    noShowPercent: { current: current.noShowPercent, previous: previous.noShowPercent },
  };
});
