import { sendMatchAlerts } from "./alerts.js";

export default { "discover.alerts": sendMatchAlerts };
