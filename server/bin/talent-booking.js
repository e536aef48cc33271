#!/usr/bin/env node
import { runCommand } from "../src/cli/program.js";

await runCommand(process.argv.slice(2));
