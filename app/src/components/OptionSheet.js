import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { matchesSearch } from "../helpers/search";
import { useSecondDraw } from "../hooks/useSecondDraw";
import { Button } from "./Button";
import { toggled } from "./Chip";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { SearchField } from "./TextField";

const SEARCH_FROM = 9;
const SCREENFUL = 12;
const MOST_SHOWN = 250;
const GROUP_HEADING = { paddingTop: 12, paddingBottom: 2 };

// Anywhere else, the focus would raise a keyboard over the options.
const hasMouse = () => globalThis.matchMedia?.("(pointer: fine)").matches;

const groupsOf = (options) =>
  [...new Set(options.map(({ group }) => group))].map((name) => ({
    name,
    members: options.filter(({ group }) => group === name),
  }));

/**
 * Mount it to open it. Options with the same `group` stand together under that heading. `onSearch`
 * hands the search to the caller, who then supplies the matches.
 */
export function OptionSheet({
  title,
  options,
  value,
  onChange,
  onClose,
  multiple,
  onSearch,
  searchable = Boolean(onSearch) || options.length >= SEARCH_FROM,
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const matches = onSearch
    ? options
    : options.filter(({ label, hint, group }) =>
        matchesSearch([label, hint, group].join(" "), search),
      );

  const drawn = matches.slice(
    0,
    useSecondDraw(matches.length <= SCREENFUL) ? MOST_SHOWN : SCREENFUL,
  );

  const changeSearch = (text) => {
    setSearch(text);
    onSearch?.(text);
  };
  const close = () => {
    onSearch?.("");
    onClose();
  };
  const choose = (option) => {
    if (multiple) return onChange(toggled(value, option.value));
    close();
    onChange(option.value);
  };

  return (
    <Sheet
      title={title}
      onClose={close}
      tall={searchable}
      pinned={searchable && <Search onChange={changeSearch} />}
      footer={multiple && <Button grow label={t("done")} onPress={close} />}
    >
      <View role={multiple ? "group" : "radiogroup"} aria-label={title}>
        {groupsOf(drawn).map(({ name, members }) => (
          <Fragment key={name ?? ""}>
            {name ? (
              <Text variant="label" color="link" style={GROUP_HEADING}>
                {name}
              </Text>
            ) : null}
            {members.map((option) => (
              <Option
                key={String(option.value)}
                option={option}
                multiple={multiple}
                chosen={multiple ? value.includes(option.value) : value === option.value}
                onPress={() => choose(option)}
              />
            ))}
          </Fragment>
        ))}
      </View>
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <Text color="muted" center>
          {matches.length === 0 ? t("noMatches") : t("searchForMore")}
        </Text>
      )}
    </Sheet>
  );
}

// It holds its own text. On a phone a sheet over a sheet gets its props one render late, and an
// input whose value lags behind loses its cursor and half-typed accents.
function Search({ onChange }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const change = (typed) => {
    setText(typed);
    onChange(typed);
  };
  return <SearchField autoFocus={hasMouse()} label={t("search")} value={text} onChange={change} />;
}

function Option({ option: { label, hint, icon, tone, left }, multiple, chosen, onPress }) {
  const [on, off] = multiple
    ? ["checkbox", "square-outline"]
    : ["checkmark-circle", "ellipse-outline"];
  return (
    <Row
      flush
      role={multiple ? "checkbox" : "radio"}
      aria-checked={chosen}
      right={<Icon name={chosen ? on : off} size={24} color={chosen ? "primary" : "outline"} />}
      {...{ label, hint, icon, tone, left, onPress }}
    />
  );
}
