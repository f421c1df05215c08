import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Banner, LoadingState, QueryState, Screen } from "../../components";
import { ConsentGate } from "../../features/consent";
import { usePosterKey } from "../../features/guests";
import { isDraft } from "../../features/queue";
import { FormList, GivenArea, ReportForm, useFormStart } from "../../features/reporting";

export default function FillFormScreen({ route: { params = {} }, navigation }) {
  // A reminder or a link can lead here while another form is open.
  const key = [params.templateId, params.areaId, params.followUpOf].join();
  return <FillForm key={key} {...{ params, navigation }} />;
}

/** Leaves the form, and with it the list that it was chosen from. */
function close(navigation) {
  const { routes } = navigation.getState();
  navigation.pop(routes.length - 1 - routes.findLastIndex(({ name }) => name !== "FillForm"));
}

function FillForm({ params, navigation }) {
  const { t } = useTranslation("reporting");
  const { start, templates, givenArea, waiting, checking, confirmed } = useFormStart(params);
  usePosterKey(params.poster);
  const frozenId = start?.clientId && !isDraft(start) ? start.clientId : null;

  // With the draft in the address, a reload comes back to it.
  const noteDraft = useCallback((clientId) => navigation.setParams({ clientId }), [navigation]);
  const showQueued = useCallback(
    (clientId) => {
      close(navigation);
      navigation.navigate("QueuedReport", { clientId });
    },
    [navigation],
  );
  useEffect(() => void (frozenId && showQueued(frozenId)), [frozenId, showQueued]);

  if (start && !frozenId) {
    return (
      <ConsentGate start={start} onLeave={() => close(navigation)}>
        {(agreed) => (
          <ReportForm
            start={agreed}
            checking={checking}
            givenArea={givenArea}
            onStored={noteDraft}
            onQueued={showQueued}
            onLeave={() => close(navigation)}
          />
        )}
      </ConsentGate>
    );
  }
  // Pushed, so that going back from the wrong form keeps a poster's area.
  const areaId = givenArea?.trouble === "unknown" ? undefined : params.areaId;
  const choose = ({ id, version }) =>
    navigation.push("FillForm", {
      ...params,
      areaId,
      templateId: id,
      version: checking ? undefined : version,
      clientId: undefined,
    });
  const missing = confirmed ? "form.retired" : "form.notOnDevice";
  const notice = params.templateId ? t(missing) : params.clientId && t("draft.gone");
  return (
    <Screen title={t("home.send")}>
      {waiting || frozenId ? (
        <LoadingState />
      ) : (
        <QueryState query={templates}>
          {(forms) => (
            <>
              {notice && <Banner tone="amber" message={notice} />}
              <GivenArea given={givenArea} />
              <FormList templates={forms} onChoose={choose} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
