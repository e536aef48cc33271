import { bulk } from "../platform/jobs.js";
import { sendMatchAlerts } from "./alerts.js";

export default { "discover.alerts": bulk(sendMatchAlerts) };
