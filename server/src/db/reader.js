import { workerData } from "node:worker_threads";
import { connect } from "./connect.js";

const db = await connect({ ...workerData, readonly: true });

export default async ({ module, name, input }) => (await import(module))[name](db, input);
