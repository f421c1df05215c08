import { STATUSES } from "@osr/domain/model";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, Inline, OptionSheet, Segments } from "..";
import { statusLook } from "../../constants/appearance";

const GROUP_TONES = { all: undefined, unsent: "grey", open: "amber", fixed: "green" };

/** The groups that people ask for as segments, and each single status in a sheet. */
export function StatusFilter({ value, onChange }) {
  const { t } = useTranslation("reporting");
  const [choosing, setChoosing] = useState(false);
  const groups = Object.entries(GROUP_TONES).map(([group, tone]) => ({
    value: group,
    label: t(`mine.filter.${group}`),
    tone,
  }));
  const statuses = STATUSES.map((status) => ({
    value: status,
    label: t(`domain:status.${status}`),
    ...statusLook[status],
  }));
  const status = statuses.find((option) => option.value === value);
  return (
    <Inline gap={2}>
      <View style={{ flex: 1 }}>
        <Segments
          label={t("mine.show")}
          options={status ? [groups[0], status] : groups}
          {...{ value, onChange }}
        />
      </View>
      <IconButton
        icon="options-outline"
        label={t("mine.byStatus")}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OptionSheet
          title={t("mine.byStatus")}
          options={statuses}
          onClose={() => setChoosing(false)}
          {...{ value, onChange }}
        />
      )}
    </Inline>
  );
}
