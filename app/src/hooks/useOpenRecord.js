import { useFocusEffect, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useWide } from "./useWide";

/**
 * Which record of a list is open. In a wide window it opens in a pane, and the address holds its id
 * as `param`. In a narrow one it opens as the screen named `screen`.
 */
export function useOpenRecord(param, screen) {
  const navigation = useNavigation();
  const wide = useWide();
  const linkedId = useRoute().params?.[param];
  // Turning a tablet or zooming in keeps the pane, and with it what is being typed there.
  const [paneId, setPaneId] = useState();
  if (paneId !== linkedId && (wide || !linkedId)) setPaneId(linkedId);
  const openId = paneId === linkedId ? linkedId : undefined;
  const open = useCallback(
    ({ id }) =>
      wide ? navigation.setParams({ [param]: id }) : navigation.navigate(screen, { id }),
    [navigation, wide, param, screen],
  );
  const close = useCallback(
    () => navigation.setParams({ [param]: undefined }),
    [navigation, param],
  );
  // An address copied on a desktop still leads to its record on a phone.
  useFocusEffect(
    useCallback(() => {
      if (openId || !linkedId) return;
      close();
      open({ id: linkedId });
    }, [openId, linkedId, open, close]),
  );
  return { openId, open, close };
}
