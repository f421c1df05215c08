#!/usr/bin/env node
import { requireSupportedNode } from "../src/cli/node-version.js";

requireSupportedNode();
// Loaded only now, since an old Node cannot even parse the rest.
import("../src/cli/program.js").then(({ run }) => run(process.argv));
