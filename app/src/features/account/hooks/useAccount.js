import { useMutation, useQueryClient } from "@tanstack/react-query";
import { endSession } from "../../../api/session";
import { forgetLink } from "../../../helpers/incomingLink";
import { eraseStorage } from "../../../helpers/storage";
import { holdSignOutTasks } from "../../../hooks/useBeforeSignOut";
import { meQuery } from "../../../hooks/useMe";
import { useWrite } from "../../../hooks/useWrite";
import { currentSession } from "../../../redux/store";
import { signOut } from "../../signIn";
import {
  changeAddress,
  changePassword,
  changeProfile,
  deleteAccount,
  requestAddressCode,
} from "../api/account";

// On a line that hangs, whoever pressed Sign out will not stay to see that it happened.
const TASKS_WAIT_MS = 2000;

function useChangeOfMe(send) {
  const client = useQueryClient();
  return useWrite(send, { onSuccess: (me) => client.setQueryData(meQuery.queryKey, me) });
}

export const useChangeProfile = () => useChangeOfMe(changeProfile);
export const useChangeAddress = () => useChangeOfMe(changeAddress);
export const useAddressCode = () => useMutation({ mutationFn: requestAddressCode });
export const useChangePassword = () => useWrite(changePassword, { changes: ["me"] });

export const useSignOut = () =>
  useMutation({
    mutationFn: async () => {
      const patience = new Promise((resolve) => setTimeout(resolve, TASKS_WAIT_MS));
      await Promise.race([holdSignOutTasks()({ deleting: false }), patience]);
      await signOut();
      forgetLink();
    },
  });

/**
 * `eraseLocal` removes the reports on this device, with the files of their photos. `ending` names the
 * text that the sign-in screen then shows.
 */
export const useDeleteAccount = (eraseLocal, ending = "deleted") =>
  useMutation({
    mutationFn: async () => {
      // Taken first: the server can refuse, and once it agrees the session may end at any moment.
      const runTasks = holdSignOutTasks();
      const session = currentSession();
      await deleteAccount();
      await Promise.allSettled([runTasks({ deleting: true }), eraseLocal(), eraseStorage(session)]);
      await endSession(ending);
      forgetLink();
    },
  });
