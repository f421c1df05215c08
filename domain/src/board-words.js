// Shorter texts, such as "Yes" or "Dock 2", are in anyone's sentences.
const SHORTEST_QUOTE = 12;

const plain = (words) =>
  words
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();

/** Gives a test for whether a text names the report's author, or repeats something that they typed. */
function echoesAuthor({ author, guest, confidential, template, answers, comments }) {
  const typed = template.questions.filter(({ kind }) => kind === "text").map(({ id }) => id);
  const said = [
    ...answers.filter(({ questionId }) => typed.includes(questionId)).map(({ value }) => value),
    ...comments.filter(({ authorId }) => authorId === author?.id).map(({ text }) => text),
  ].map(plain);
  // A guest has a name but no id.
  const isNamed = author?.id || (guest && !confidential);
  const names = isNamed ? plain(author.displayName).split(" ") : [];
  const quotes = (whole, part) =>
    whole === part || (part.length >= SHORTEST_QUOTE && whole.includes(part));
  return (words) => {
    const text = plain(words);
    return (
      text.split(" ").some((word) => word.length > 2 && names.includes(word)) ||
      said.some((own) => quotes(text, own) || quotes(own, text))
    );
  };
}

/**
 * Words for a handler to approve, from the actions in a report's detail. An action is often titled
 * with the author's own suggestion, or finished by the author, and such words are left out.
 * `wordPlan(action)` words an open action. Either text may be empty.
 */
export function suggestWords(report, wordPlan) {
  const echoes = echoesAuthor(report);
  const actions = report.actions.filter(
    ({ round, status }) => round === report.round && status !== "cancelled",
  );
  const titled = actions.filter(({ title }) => !echoes(title));
  function lineOf(action) {
    const { status, doneNote, ownerId } = action;
    const byAuthor = ownerId !== null && ownerId === report.author?.id;
    if (status === "done" && doneNote && !byAuthor && !echoes(doneNote)) return doneNote;
    if (!titled.includes(action)) return null;
    return status === "open" ? wordPlan(action) : action !== titled[0] && action.title;
  }
  return {
    title: titled[0]?.title ?? "",
    text: actions.map(lineOf).filter(Boolean).join("\n"),
  };
}
