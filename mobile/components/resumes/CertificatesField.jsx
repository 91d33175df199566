import {
	CERTIFICATES,
	recogniseCertificate,
	tradeItems,
	typedCertificate,
} from "@local-part-time-job/domain";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useSchemaForm } from "../../hooks/shared/useSchemaForm";
import { useTranslation } from "../../src/locales/useTranslation";
import { certificateName } from "../../utils/text/peopleText";
import { FieldFrame, FormDialog, TextField } from "../form";
import { Button, Chips } from "../ui";

const optionsFor = (certificates) =>
	certificates.map((value) => ({ value, label: certificateName(value) }));

/**
 * A recognised certificate is stored as its id, so that searches find it. A private barista
 * certificate also keeps the typed text, which names its issuer and grade.
 */
function entriesFor(typed) {
	const id = recogniseCertificate(typed);
	if (!id) return [typed];
	return id === "barista_private" && typed !== certificateName(id) ? [id, typed] : [id];
}

function OtherCertificate({ unlisted, onAdd, onClose }) {
	const { t } = useTranslation();
	const form = useSchemaForm({
		schema: typedCertificate,
		defaultValues: { name: "" },
		onDone: ({ name }) => onAdd(...entriesFor(name)),
	});

	return (
		<FormDialog
			form={form}
			title={t("people.certificate.other")}
			submitLabel={t("people.certificate.add")}
			onClose={onClose}
		>
			<TextField
				form={form}
				name="name"
				label={t("people.certificate.name")}
				onSubmitEditing={() => form.submit()}
			/>
			<FieldFrame label={t("people.certificate.official")}>
				<Chips
					single
					label={t("people.certificate.official")}
					options={optionsFor(unlisted)}
					onChange={onAdd}
				/>
			</FieldFrame>
		</FormDialog>
	);
}

/**
 * Offers the official certificates of `categories` as chips, and lets the seeker type in any other.
 */
export default function CertificatesField({ form, name, categories }) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control: form.control, name });
	const [isAdding, setAdding] = useState(false);
	const listed = [...new Set([...tradeItems("certificates", categories), ...field.value])];
	const label = t("people.fields.certificates");

	function add(...certificates) {
		field.onChange([...new Set([...field.value, ...certificates])]);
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
