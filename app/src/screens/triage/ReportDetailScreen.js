import { ReportView } from "../../features/triage";

export default function ReportDetailScreen({ route, navigation }) {
  const { id, show } = route.params;
  return (
    <ReportView
      key={id}
      id={id}
      atComments={show === "comments"}
      onOpen={(other) => navigation.push("ReportDetail", { id: other.id })}
      onLeave={navigation.goBack}
    />
  );
}
