import { useMutation, useQueryClient } from "@tanstack/react-query";
import { changePassword, changeProfile, deleteAccount, signOut } from "../../api/account";
import { endSession } from "../../api/session";
import { forgetLink } from "../../helpers/incomingLink";
import { holdSignOutTasks } from "./useBeforeSignOut";
import { meQuery } from "./useMe";

export function useChangeProfile() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: changeProfile,
    onSuccess: (me) => client.setQueryData(meQuery.queryKey, me),
  });
}

export function useChangePassword() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: changePassword,
    onSuccess: () => client.invalidateQueries({ queryKey: meQuery.queryKey }),
  });
}

export const useSignOut = () =>
  useMutation({
    mutationFn: async () => {
      await holdSignOutTasks()({ deleting: false });
      await signOut();
      forgetLink();
    },
  });

/** `eraseLocal` removes what the person kept on this device. */
export const useDeleteAccount = (eraseLocal) =>
  useMutation({
    mutationFn: async () => {
      // Taken first: the server can refuse, and once it agrees the session may end at any moment.
      const runTasks = holdSignOutTasks();
      await deleteAccount();
      await Promise.allSettled([runTasks({ deleting: true }), eraseLocal()]);
      await endSession("deleted");
      forgetLink();
    },
  });
