import { removeIfUnused } from "./storage.js";

export default { "uploads.review": removeIfUnused };
