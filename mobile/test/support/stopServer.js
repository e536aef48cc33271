const { once } = require("node:events");
const { rm } = require("node:fs/promises");

module.exports = async () => {
  const { child, folder } = globalThis.demoServer;
  child.kill();
  await once(child, "exit");
  await rm(folder, { recursive: true });
};
