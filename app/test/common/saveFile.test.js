import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { saveFile } from "../../src/helpers/saveFile";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

test("a file goes to the share sheet, and a second one of the same name replaces it", async () => {
  const register = { name: "register.csv", mimeType: "text/csv" };
  await saveFile({ ...register, data: new Uint8Array([1, 2, 3]) });
  await saveFile({ ...register, data: new Uint8Array([4]) });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe("text/csv");
  expect([...(await new File(uri).bytes())]).toEqual([4]);
});
