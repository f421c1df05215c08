import { memo } from "react";
import { Panes } from "../../components";
import { InboxList, ReportView, useInbox } from "../../features/triage";
import { useOpenRecord } from "../../hooks/useOpenRecord";

// Typing a search leaves the open report alone.
const OpenReport = memo(ReportView);

export default function InboxScreen() {
  const inbox = useInbox();
  const { openId, open, close } = useOpenRecord("report", "ReportDetail");
  const report = openId && (
    <OpenReport key={openId} id={openId} onOpen={open} onLeave={close} inPane />
  );
  return (
    <Panes record={report} onClose={close}>
      <InboxList inbox={inbox} openId={openId} onOpen={open} />
    </Panes>
  );
}
