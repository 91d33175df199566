import { forgetAnswersNaming } from "../../platform/idempotency.js";

export default {
	prepare: forgetAnswersNaming,
	rows: { idempotencyKeys: ["userId"] },
	spared: { sessions: ["userId"] },
};
