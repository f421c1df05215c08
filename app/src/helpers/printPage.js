import { printAsync } from "expo-print";

export async function printPage(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the dialog is closed without printing.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
