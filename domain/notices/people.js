import { aboutPost } from "./posts.js";

export default {
	application_received: aboutPost("applications", ["applications"]),
	application_decided: aboutPost("applications", ["applications", "hires"], ["status"]),
	offer_received: aboutPost("offers", ["offers"]),
	offer_answered: aboutPost("offers", ["offers"], ["status"]),
	offer_hired: aboutPost("offers", ["offers", "hires"]),
	offer_turned_down: aboutPost("offers", ["offers"]),
	offer_taken_back: aboutPost("offers", ["offers"]),
	health_certificate_expiring: { mutedBy: "reminders", changes: [], data: ["expiresOn"] },
};
