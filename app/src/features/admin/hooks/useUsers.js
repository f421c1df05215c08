import { useInfiniteQuery } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { useWrite } from "../../../hooks/useWrite";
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

const changes = ["users", "members", "me", "areas"];

export const useChangeUser = () => useWrite(changeUser, { changes });
export const useInviteOne = () => useWrite(inviteOne, { changes });
export const useInviteMany = () => useWrite(inviteMany, { changes });
export const useWithdrawInvitation = () => useWrite(withdrawInvitation, { changes });
export const useResendInvitation = () => useWrite(resendInvitation);
