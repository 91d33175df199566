import { defineRefusals } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	unknown_account: {
		status: 404,
		field: "loginId",
		ko: "없는 아이디예요.",
		en: "There is no such account.",
	},
	wrong_password: {
		status: 401,
		field: "password",
		ko: "비밀번호가 맞지 않아요.",
		en: "That password is not right.",
	},
	wrong_recovery_code: {
		status: 401,
		field: "recoveryCode",
		ko: "복구 코드가 맞지 않거나 이미 쓴 코드예요.",
		en: "That recovery code is not right, or has been used.",
	},
	suspended: {
		status: 403,
		ko: "운영자가 이용을 정지한 계정이에요.",
		en: "The operator has suspended this account.",
	},
});
