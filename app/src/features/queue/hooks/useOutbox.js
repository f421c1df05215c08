import { reportDetail } from "@osr/domain/triage";
import { useQueryClient } from "@tanstack/react-query";
import { useMemo, useSyncExternalStore } from "react";
import { ApiError } from "../../../api/errors";
import { durableStorage } from "../../../helpers/durableStorage";
import { storagePrefix } from "../../../helpers/storage";
import { upgradeStorage } from "../../../helpers/upgradeStorage";
import { useSession } from "../../../hooks/useSession";
import { currentSession } from "../../../redux/store";
import { photoFiles, uploadPhoto } from "../../photos";
import { cacheSentReport, reportKey } from "../../reports";
import { submitReport } from "../api/submissions";
import { deleteDraft } from "../lib/draftWriter";
import { createOutbox } from "../lib/outbox";
import {
  hasFailed,
  isQueued,
  isForOtherAddress,
  released,
  reopened,
  retried,
  withoutPhoto,
} from "../lib/records";
import { createSender } from "../lib/sender";
import { sentCheckKey } from "./useSentCheck";

function connect(client, { server, userId }) {
  const outbox = createOutbox({
    server,
    storage: durableStorage,
    prefix: storagePrefix({ userId }),
    files: photoFiles,
    upgrade: upgradeStorage,
  });

  // Sending can outlive a sign-out, and must not go on as whoever signs in next.
  function requireOwner() {
    const now = currentSession();
    if (now.userId !== userId || now.server !== server) throw new ApiError("unauthorized");
  }
  const { endRests, ...lanes } = createSender({
    outbox,
    api: {
      async sendReport(submission) {
        requireOwner();
        const report = await submitReport(submission);
        if (report.check) client.setQueryData(sentCheckKey(report.clientId), report.check);
        const detail = reportDetail.safeParse(report).data;
        if (detail) cacheSentReport(client, detail.sensitive ? { ...detail, answers: [] } : detail);
        return report;
      },
      async sendPhoto(record, clientId, bytes) {
        requireOwner();
        const { reportId } = await uploadPhoto(record, clientId, bytes);
        client.invalidateQueries({ queryKey: reportKey(reportId) });
        if (record.actionId) client.invalidateQueries({ queryKey: ["actions"] });
      },
    },
    onReportsSent() {
      for (const name of ["reports", "reminders", "checks"])
        client.invalidateQueries({ queryKey: [name] });
    },
  });

  /** Resolves once everything that can go now has been tried. */
  async function sendNow() {
    for (const [name, lane] of Object.entries(lanes)) {
      lane.hurry();
      client.setQueryData(["outbox", name], await lane.run());
    }
  }

  /** Gives one failed report, or all of them, five more tries. */
  async function retry(clientId) {
    // A scanned poster asks for this as the app starts, before the stored reports have been read.
    await outbox.load();
    const failed = outbox.getState().records.filter(hasFailed);
    const chosen = clientId ? [{ clientId }] : failed;
    await Promise.all(chosen.map((record) => outbox.change(record.clientId, retried)));
    endRests();
    await sendNow();
  }

  return {
    outbox,
    lanes,
    sendNow,
    retry,
    endRests,
    reopen: (clientId) => outbox.change(clientId, reopened),
    /** Sends here what was queued for another address. Only its author can ask for that. */
    async readdress() {
      const moved = outbox.getState().records.filter((each) => isForOtherAddress(each, server));
      for (const { clientId } of moved) {
        await outbox.change(clientId, (stored) => stored && { ...stored, server });
      }
      sendNow();
    },
    deleteDraft: (clientId) => deleteDraft(outbox, clientId),
    removePhoto: (clientId, photo) =>
      outbox.change(clientId, (stored) => stored && withoutPhoto(stored, photo.clientId)),
    /** Queues the photos that a record holds back. Resolves once that is stored. */
    async releasePhotos(clientId) {
      await outbox.change(clientId, released);
      sendNow();
    },
  };
}

// Each sign-in has a query client of its own, and so an outbox of its own.
const connected = new WeakMap();

export function useOutbox() {
  const client = useQueryClient();
  return outboxOf(client, useSession());
}

function outboxOf(client, session) {
  if (!connected.has(client)) connected.set(client, connect(client, session));
  return connected.get(client);
}

/** `{ loaded, unreadable, records }`: what the signed-in user has on this device. */
export function useLocalReports() {
  const { outbox } = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getState);
}

/** `{ templateId, submittedAt }` of each report that was submitted here and has yet to arrive. */
export function useSentLocally() {
  const { records } = useLocalReports();
  return useMemo(
    () =>
      records
        .filter(isQueued)
        .map(({ content, submittedAt }) => ({ templateId: content.template.id, submittedAt })),
    [records],
  );
}
