// When an application or offer was made, or must be answered, to stand beside its status.
import i18n from "../../src/locales/i18n";
import { formatWhen } from "../../utils/text/format";

export const applicationDateline = ({ createdAt }) =>
	i18n.t("people.mine.appliedOn", { when: formatWhen(createdAt) });

export const offerDateline = ({ status, createdAt, expiresAt }) =>
	status === "sent"
		? i18n.t("people.mine.answerBy", { when: formatWhen(expiresAt) })
		: i18n.t("people.mine.offeredOn", { when: formatWhen(createdAt) });
