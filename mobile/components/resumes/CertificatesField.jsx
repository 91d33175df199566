import { certificateEntry, CERTIFICATES, tradeItems, tryCheck } from "@local-part-time-job/domain";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { certificateFrom, certificateName } from "../../utils/peopleText";
import { FieldFrame } from "../form";
import { Button, Chips, Dialog, Input } from "../ui";

const optionsFor = (certificates) =>
	certificates.map((value) => ({ value, label: certificateName(value) }));

function OtherCertificate({ unlisted, onAdd, onClose }) {
	const { t, i18n } = useTranslation();
	const [typed, setTyped] = useState("");
	const [message, setMessage] = useState();
	const label = t("people.certificate.name");

	function addTyped() {
		const { value, error } = tryCheck(certificateEntry, typed);
		if (error) setMessage(Object.values(error.fields(i18n.language))[0]);
		else onAdd(certificateFrom(value));
	}

	return (
		<Dialog
			sheet
			title={t("people.certificate.other")}
			onClose={onClose}
			footer={<Button grow label={t("people.certificate.add")} onPress={addTyped} />}
		>
			<FieldFrame label={label} error={message ? { message } : undefined}>
				<Input
					label={label}
					value={typed}
					onChangeText={setTyped}
					onSubmitEditing={addTyped}
					invalid={Boolean(message)}
				/>
			</FieldFrame>
			<FieldFrame label={t("people.certificate.official")}>
				<Chips
					single
					label={t("people.certificate.official")}
					options={optionsFor(unlisted)}
					onChange={onAdd}
				/>
			</FieldFrame>
		</Dialog>
	);
}

/** The official certificates of `categories` to tick, and any other by its name. */
export default function CertificatesField({ form, name, categories }) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control: form.control, name });
	const [isAdding, setAdding] = useState(false);
	const listed = [...new Set([...tradeItems("certificates", categories), ...field.value])];
	const label = t("people.fields.certificates");

	function add(certificate) {
		field.onChange([...new Set([...field.value, certificate])]);
		setAdding(false);
	}

	return (
		<FieldFrame label={label} error={fieldState.error}>
			<Chips
				label={label}
				options={optionsFor(listed)}
				value={field.value}
				onChange={field.onChange}
			/>
			<Button
				kind="dashed"
				icon="add"
				label={t("people.certificate.other")}
				onPress={() => setAdding(true)}
			/>
			{isAdding && (
				<OtherCertificate
					unlisted={CERTIFICATES.filter((certificate) => !listed.includes(certificate))}
					onAdd={add}
					onClose={() => setAdding(false)}
				/>
			)}
		</FieldFrame>
	);
}
