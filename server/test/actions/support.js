import { randomUUID } from "node:crypto";
import { TOPICS } from "@osr/domain/model";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

/** The server's clock starts at 10:00 on this Wednesday in Bogotá. */
export const TODAY = "2027-03-10";

export async function openPlant(t, options) {
  const server = await startServer(t, { at: `${TODAY}T15:00:00Z`, ...options });
  const plant = await createPlant(server);
  const { supervisor, employee, colleague } = plant;

  const assign = (report, given, by = supervisor) =>
    by.post(`/reports/${report.id}/actions`, {
      title: "Replace the seal",
      ownerId: colleague.user.id,
      dueDate: "2027-03-15",
      ...given,
    });

  return {
    server,
    ...plant,
    assign,
    newReport: (given) => plant.report(employee, given),
    change: (action, body, by = supervisor) => by.patch(`/actions/${action.id}`, body),
    reload: (report, by = plant.manager) => by.get(`/reports/${report.id}`),
    editUser: (person, body) => plant.admin.patch(`/users/${person.user.id}`, body),
  };
}

export const movesOf = (report) => report.events.map((event) => event.to);

/** The kinds of a person's notifications, oldest first. */
export async function kindsOf(person) {
  const { items } = await person.get("/notifications?limit=100");
  return items.map((item) => item.kind).reverse();
}

/** Adds the training starter, and gives `ask(author, topic)` for a topic's code or typed name. */
export async function addTrainingForm({ admin }) {
  const form = await admin.post("/templates/starters", {
    starter: "training_need",
    language: "en",
  });
  const question = (meaning) => form.questions.find((each) => each.meaning === meaning);
  const [topics, ownTopic, urgency] = ["topic", "own_topic", "urgency"].map(question);
  return (author, topic, given) => {
    const listed = topics.options[TOPICS.indexOf(topic)];
    return author.post("/reports", {
      clientId: randomUUID(),
      templateId: form.id,
      templateVersion: form.version,
      answers: [
        { questionId: topics.id, value: listed ?? topics.options.at(-1) },
        { questionId: ownTopic.id, value: listed ? null : topic },
        { questionId: urgency.id, value: urgency.options[0] },
      ],
      ...given,
    });
  };
}
