import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup, Stack } from ".";

/**
 * Rows that a small organisation does not need, folded until they are asked for. At the foot of a
 * screen, give it the screen's `scrollRef`, and the rows are scrolled into view.
 */
export function MoreOptions({ hint, scrollRef, children }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Stack onLayout={() => open && scrollRef?.current.scrollToEnd({ animated: false })}>
      <RowGroup>
        <Row
          icon="options"
          tone="grey"
          label={t("moreOptions")}
          hint={hint}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
        {open && children}
      </RowGroup>
    </Stack>
  );
}
