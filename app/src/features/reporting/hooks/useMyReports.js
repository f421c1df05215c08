import { FIXED_STATUSES, OPEN_STATUSES, SENT_STATUSES } from "@osr/domain/model";
import { isDraft, isQueued, useLocalReports } from "../../queue";
import { useOwnReports, useReports } from "../../reports";

const isOnDevice = (record) => isDraft(record) || isQueued(record);

/** What each filter shows of the server's reports, and of those on the device. */
const FILTERS = {
  all: { local: isOnDevice },
  open: { statuses: OPEN_STATUSES, local: isQueued },
  fixed: { statuses: FIXED_STATUSES, except: ({ fixFailed, noFix }) => fixFailed || noFix },
  unsent: { statuses: [], local: isOnDevice },
  draft: { statuses: [], local: isDraft },
  ...Object.fromEntries(SENT_STATUSES.map((status) => [status, { statuses: [status] }])),
};

const NOTHING_TO_LOAD = { data: { pages: [] }, refetch: () => {} };
const rowsOf = (query) => query.data?.pages.flatMap((page) => page.items) ?? [];

/** One's own reports under a filter's name: those on the device first, newest first. */
export function useMyReports(name) {
  const filter = Object.hasOwn(FILTERS, name) ? name : "all";
  const { statuses, except, local = () => false } = FILTERS[filter];
  const { records } = useLocalReports();
  const all = useOwnReports();
  // A list that is whole can be filtered here, which also works offline.
  const askServer = Boolean(statuses?.length && all.hasNextPage);
  const narrowed = useReports(
    { mine: true, status: statuses },
    { enabled: askServer, placeholderData: undefined },
  );
  const source = askServer && narrowed.data ? narrowed : all;

  const sent = rowsOf(source).filter(
    (row) => (!statuses || statuses.includes(row.status)) && !except?.(row),
  );
  const onDevice = records.filter(local).sort((a, b) => b.savedAt.localeCompare(a.savedAt));
  const query = statuses?.length === 0 ? NOTHING_TO_LOAD : askServer ? narrowed : all;
  return { filter, query, items: [...onDevice, ...sent] };
}
