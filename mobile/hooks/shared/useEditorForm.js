import { hashKey } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { t } from "../../src/locales/i18n";
import { ApiError } from "../../services/httpClient";
import { useSchemaForm } from "./useSchemaForm";

const MOST_TRIES = 3;

const isSame = (a, b) => hashKey([a]) === hashKey([b]);

/**
 * Builds the error for fields that were also changed on another device. It has the shape of a
 * server's refusal, so that the form shows it beside each of those fields.
 */
const changedElsewhere = (names) =>
	new ApiError(409, {
		code: "changed_elsewhere",
		message: t("common.conflict.message"),
		fields: Object.fromEntries(names.map((name) => [name, t("common.conflict.field")])),
	});

/**
 * Saves a new record. An earlier attempt whose answer was lost may already have created it with
 * older values. The idempotency key then returns that record, and it is updated to the new values.
 */
function newRecordSaver() {
	const key = randomUUID();
	const unanswered = [];
	return async (fields, extra, { create, change }) => {
		try {
			const record = await create(fields, key, extra);
			const isAsWanted = unanswered.every((sent) => isSame(sent, [fields, extra]));
			return isAsWanted ? record : await change(record.id, fields, undefined, extra);
		} catch (error) {
			if (error.mayHaveWorked) unanswered.push([fields, extra]);
			throw error;
		}
	};
}

/** Saves the fields that differ from `start`, unless one of them was changed elsewhere too. */
function changeSaver(id, start) {
	// `known` holds the stored values that the user has seen or been warned about. `sent` holds what
	// earlier attempts may have written, if their answers were lost.
	let known = start;
	const sent = {};
	return async function save(fields, extra, calls, triesLeft = MOST_TRIES) {
		const { read, change, fieldsOf } = calls;
		const names = Object.keys(fields).filter(
			(name) => name in sent || !isSame(fields[name], start[name]),
		);
		const { record, version } = await read();
		const stored = fieldsOf(record);
		const clashes = names.filter((name) => {
			const expected = [known[name], fields[name], ...(name in sent ? [sent[name]] : [])];
			return !expected.some((value) => isSame(value, stored[name]));
		});
		if (clashes.length > 0) {
			known = { ...known, ...Object.fromEntries(clashes.map((name) => [name, stored[name]])) };
			throw changedElsewhere(clashes);
		}
		const changes = Object.fromEntries(names.map((name) => [name, fields[name]]));
		return change(id, changes, version, extra).catch((error) => {
			// The record changed after it was read, so the check above is made again.
			if (error.status === 412 && triesLeft > 1) return save(fields, extra, calls, triesLeft - 1);
			if (error.mayHaveWorked) Object.assign(sent, changes);
			throw error;
		});
	};
}

/**
 * Extends `useSchemaForm` to edit a `record`, or to create one if there is none. It sends only the
 * fields that the user changed. If one of those was also changed on another device, it says so, and
 * saving again overwrites that change.
 *
 * - `record` is what the form's values started from.
 * - `read()` fetches the `{ record, version }` as it is now.
 * - `create(fields, idempotencyKey, extra)` and `change(id, changes, version, extra)` do the writing.
 * - `fieldsOf(record)` converts a record to the form's parsed values, if their shapes differ.
 */
export function useEditorForm({
	record,
	read,
	create,
	change,
	fieldsOf = (record) => record,
	changes,
	...options
}) {
	const saverFor = (start) => (start ? changeSaver(start.id, fieldsOf(start)) : newRecordSaver());
	const [saver, setSaver] = useState(() => saverFor(record));
	const save = (fields, extra) => saver(fields, extra, { read, create, change, fieldsOf });
	return {
		...useSchemaForm({ ...options, changes, save }),
		/** Call it when the form is reset to another version of the record. */
		startFrom: (start) => setSaver(() => saverFor(start)),
	};
}
