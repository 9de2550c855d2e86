import { SectionFallback } from '../../components/feedback/SectionFallback';
import { StaleDataBanner } from '../../components/feedback/StaleDataBanner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useHome } from '../../hooks/home/useHome';
import { useStoredAttendance } from '../../hooks/home/useStoredAttendance';
import { LeaveSummary } from '../leave/LeaveSummary';
import { ArrivalOffer } from '../tracking/ArrivalOffer';
import { TimesheetPrompt } from '../timesheets/TimesheetPrompt';
import { TrackingWarning } from '../tracking/TrackingWarning';
import { ApprovalNotice } from './ApprovalNotice';
import { ClockWarning } from './ClockWarning';
import { LatestAnnouncement } from './LatestAnnouncement';
import { MissingPunchPrompt } from './MissingPunchPrompt';
import { ModuleTiles } from './ModuleTiles';
import { ShiftCard } from './ShiftCard';
import { UnknownStateNotice } from './UnknownStateNotice';

/** The shift and the tiles never wait for `/home`; only the sections below do. */
export function HomeScreen() {
  const query = useHome();
  const refreshControl = useRefreshControl([query]);
  const isStateKnown = useStoredAttendance() !== undefined;
  const home = query.data;

  return (
    <ScrollScreen
      banner={<StaleDataBanner query={query} />}
      refreshControl={refreshControl}
    >
      <ApprovalNotice />
      <ClockWarning />
      {isStateKnown && <MissingPunchPrompt />}
      <TrackingWarning />
      {isStateKnown ? <ShiftCard /> : <UnknownStateNotice />}
      <TimesheetPrompt />
      <ArrivalOffer />
      <ModuleTiles unread={home?.unread} />
      {home ? (
        <>
          <LeaveSummary balances={home.leave_balances} />
          <LatestAnnouncement
            announcement={home.latest_announcement}
            unreadCount={home.unread.announcements}
          />
        </>
      ) : (
        <SectionFallback query={query} />
      )}
    </ScrollScreen>
  );
}
