import { errorText } from "../../../api/errors";
import { Banner } from "../../../components";
import { EncodingQuestion } from "./EncodingQuestion";

/** Says why a file could not be used, and asks for its encoding if that is in doubt. */
export function FileProblems({ flow, failure, problems }) {
  return (
    <>
      {failure ? <Banner tone="red" icon="alert-circle" message={errorText(failure)} /> : null}
      {problems.encoding && (
        <EncodingQuestion
          value={flow.choices.encoding}
          onChange={(encoding) => flow.reread({ encoding })}
        />
      )}
    </>
  );
}
