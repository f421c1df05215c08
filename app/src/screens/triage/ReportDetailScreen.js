import { ReportView } from "../../components/triage/ReportView";

export default function ReportDetailScreen({ route, navigation }) {
  const { id } = route.params;
  return (
    <ReportView
      key={id}
      id={id}
      onOpen={(other) => navigation.push("ReportDetail", { id: other.id })}
      onLeave={navigation.goBack}
    />
  );
}
