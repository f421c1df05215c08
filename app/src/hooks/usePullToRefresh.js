import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "../assets/theme";

/** A `refreshControl` that spins for the user's own pull only, not for refetches in the background. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const [pulling, setPulling] = useState(false);
  if (!onRefresh) return undefined;
  const pull = () => {
    setPulling(true);
    Promise.resolve(onRefresh()).finally(() => setPulling(false));
  };
  return (
    <RefreshControl
      refreshing={pulling}
      onRefresh={pull}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  );
}

export function useRefreshAll() {
  const client = useQueryClient();
  return () => client.invalidateQueries();
}
