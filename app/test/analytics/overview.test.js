import { screen, waitFor } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import fc from "fast-check";
import { dark } from "../../src/assets/theme/colors";
import { AXIS_FONT, layOutTrend, trendPaint } from "../../src/features/analytics/lib/geometry";
import { addDays } from "../../src/helpers/dates";
import { press, renderApp, signInAs } from "../support/app";
import { startServer } from "../support/server";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));

test("on a phone the overview draws one report, prints, and opens what a cell counts", async () => {
  const server = await startServer();
  const plant = await server.createPlant();
  await plant.report(plant.employee);
  await signInAs(server, plant.manager);
  renderApp({ link: "osr://analytics" });
  await press("Export");
  await press(/Overview \(PDF\)/);
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.calls[0][0].html).toContain("Reports per week");
  await press("Warehouse, Unsafe condition: 1");
  expect(await screen.findByText("Oil on the floor")).toBeTruthy();
});

test("only a short week's bar is hollow, and the caption speaks of it only when one is drawn", () => {
  const trend = (...counts) => {
    const perWeek = counts.map((count, week) => ({
      count,
      weekStart: addDays("2020-01-06", 7 * week),
    }));
    return layOutTrend({ perWeek, from: "2020-01-06", to: "2020-01-22" }, 600, 160);
  };
  const { bars, note } = trend(9, 2, 3);
  expect(bars.map((bar) => trendPaint(bar, dark.colors).fillOpacity)).toEqual([1, 1, 0]);
  expect([note, trend(9, 2, 0).note]).toEqual(["Hollow bars cover fewer days.", ""]);
});

test("at any width and text size the trend's bars cover the range once, keep its total and fit the box", () => {
  const counts = fc.array(fc.nat(5000), { minLength: 2, maxLength: 600, size: "max" });
  const covers = (weekly, width, scale) => {
    const perWeek = weekly.map((count, week) => ({
      count,
      weekStart: addDays("2020-01-06", 7 * week),
    }));
    const range = { from: "2020-01-08", to: addDays(perWeek.at(-1).weekStart, 3) };
    const { bars } = layOutTrend({ perWeek, ...range }, width, 160 * scale, scale);
    const sum = (list) => list.reduce((total, { count }) => total + count, 0);
    expect(sum(bars)).toBe(sum(perWeek));
    expect([...bars.map((bar) => bar.range.from), addDays(range.to, 1)]).toEqual([
      range.from,
      ...bars.map((bar) => addDays(bar.range.to, 1)),
    ]);
    const dates = bars.map(({ date }) => date).filter(Boolean);
    const half = ({ text }) => (text.length * AXIS_FONT * scale * 0.55) / 2;
    dates.slice(1).forEach((date, before) => {
      expect(date.x - half(date)).toBeGreaterThan(dates[before].x + half(dates[before]));
    });
    expect(bars.every(({ box }) => box.width > 8 && box.y >= 0 && box.x + box.width <= width)).toBe(
      true,
    );
  };
  const widths = fc.integer({ min: 260, max: 1200 });
  fc.assert(fc.property(counts, widths, fc.constantFrom(1, 1.5, 2), covers), {
    seed: 1,
    numRuns: 40,
  });
});
