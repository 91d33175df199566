import { conflict, defineRefusals } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	no_one_to_sign: conflict(
		"채용이 취소되었거나 상대가 탈퇴해서 계약서를 보낼 수 없어요.",
		"The hire was cancelled or the other side has left, so there is no contract to make.",
	),
	not_an_employee: conflict(
		"배달대행 라이더는 보통 근로자가 아니라서 근로계약서 양식이 맞지 않아요.",
		"An agency rider is usually not an employee, so this form does not fit.",
	),
	terms_changed: conflict(
		"그사이 근무 조건이 바뀌었어요. 계약서를 다시 확인해 주세요.",
		"The terms have just changed. Please read the contract again.",
	),
	contract_withdrawn: conflict(
		"조건이 바뀌어 더는 서명할 수 없는 계약서예요.",
		"This contract was overtaken by a change, and can no longer be signed.",
	),
	already_signed: conflict("이미 서명한 계약서예요.", "This contract is already signed."),
	wage_below_minimum: (cause) => ({ status: 422, ...cause }),
});
