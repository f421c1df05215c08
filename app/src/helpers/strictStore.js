import { createStore } from "idb-keyval";

/** A store for idb-keyval whose writes complete only once the browser has flushed them to disk. */
export function strictStore(databaseName, storeName) {
  const plain = createStore(databaseName, storeName);
  return async (mode, work) => {
    const database = await plain("readonly", (store) => store.transaction.db);
    const transaction = database.transaction(storeName, mode, { durability: "strict" });
    return work(transaction.objectStore(storeName));
  };
}
