import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import {
  changeUser,
  fetchUsers,
  inviteMany,
  inviteOne,
  resendInvitation,
  withdrawInvitation,
} from "../api/users";

export const useUsers = (filter) =>
  useInfiniteQuery({
    queryKey: ["users", filter],
    meta: { persist: !filter.q },
    ...pagedBy((page) => fetchUsers({ ...filter, ...page })),
  });

function useUserMutation(mutationFn) {
  const client = useQueryClient();
  const stale = ({ queryKey }) => ["users", "members", "me", "areas"].includes(queryKey[0]);
  return useMutation({
    mutationFn,
    onSuccess: () => client.invalidateQueries({ predicate: stale }),
  });
}

export const useChangeUser = () => useUserMutation(changeUser);
export const useInviteOne = () => useUserMutation(inviteOne);
export const useInviteMany = () => useUserMutation(inviteMany);
export const useWithdrawInvitation = () => useUserMutation(withdrawInvitation);
export const useResendInvitation = () => useMutation({ mutationFn: resendInvitation });
