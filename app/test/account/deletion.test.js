import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { keepNothingToReport } from "../../src/features/reminders/api/reminders";
import { press, renderApp, signInAs, type } from "../support/app";
import { startServer } from "../support/server";

const DELETIONS = {
  async "on the phone"() {
    await press("Back");
    await press("Settings", "tab");
    await press(/^Request account deletion/);
    await keepNothingToReport("a-reminder", { off: false });
    await press("Delete");
  },
  // To the phone, this is the same as a deletion whose reply was lost.
  elsewhere: (person) => person.post("/me/deletion"),
};

test.each(Object.keys(DELETIONS))(
  "deleting an account %s erases what only its owner typed",
  async (way) => {
    const server = await startServer();
    const plant = await server.createPlant();
    const { employee, colleague } = plant;
    const keptFor = async ({ user }) =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.id));

    async function startComment(person) {
      const { id } = await plant.report(person, { confidential: true });
      await signInAs(server, person);
      const app = renderApp({ link: `osr://reports/${id}` });
      await type("Add a comment", "It was my shift");
      return app;
    }
    (await startComment(colleague)).unmount();
    await startComment(employee);
    const colleagues = await keptFor(colleague);
    expect(colleagues).not.toEqual([]);

    await DELETIONS[way](employee);
    await screen.findByText("Your account has been deleted.");
    await waitFor(async () => expect(await keptFor(employee)).toEqual([]));
    expect(await keptFor(colleague)).toEqual(colleagues);
  },
);
