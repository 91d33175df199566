import { postFilters, tryCheck } from "@local-part-time-job/domain";
import { useEffect, useRef, useState } from "react";
import { Keyboard, ScrollView } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { setPostFilters, usePostFilterStore } from "../../src/stores/usePostFilterStore";
import {
	forgetSearches,
	rememberSearch,
	useRecentSearchStore,
} from "../../src/stores/useRecentSearchStore";
import { makeStyles } from "../../src/styles/theming";
import { FieldFrame } from "../form";
import { Button, Chip, Icon, IconButton, Input, Stack, useIsComposing, View } from "../ui";

const PAUSE_MS = 500;
/**
 * Matches text that ends in a lone consonant or vowel, or in the dots from which a 천지인 keypad
 * builds its vowels.
 */
const ENDS_IN_HALF_A_SYLLABLE = /[\u3131-\u318e\u119e\u11a2\u2025\u00b7]$/;

function RecentSearches({ searches, onPick }) {
	const { t } = useTranslation();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
		>
			<Stack row gap="sm" role="group" aria-label={t("finding.search.recent")}>
				{searches.map((q) => (
					<Chip key={q} role="button" icon="time-outline" label={q} onPress={() => onPick(q)} />
				))}
				<Button kind="link" label={t("finding.search.forget")} onPress={forgetSearches} />
			</Stack>
		</ScrollView>
	);
}

/**
 * The keyword box on Home. The search runs once typing has paused and no syllable is being
 * composed, because a half-typed word ("캎", on the way to "카페") is a different word. `end` is
 * drawn on the same line as the box.
 */
export default function SearchBar({ end }) {
	const { t, i18n } = useTranslation();
	const styles = useStyles();
	const q = usePostFilterStore((filters) => filters.q);
	const recent = useRecentSearchStore(({ searches }) => searches);
	// `typed` is null unless the user is typing, so that the box shows a search that was set
	// elsewhere.
	const [typed, setTyped] = useState(null);
	const [isEdited, setEdited] = useState(false);
	const offersRecent = typed !== null && recent.length > 0 && (!isEdited || typed === "");
	const { value, error } = tryCheck(postFilters, { q: typed ?? q });

	const input = useRef(null);
	const isComposing = useIsComposing(input);
	const isSettled = isEdited && !isComposing && !ENDS_IN_HALF_A_SYLLABLE.test(typed);
	const settled = isSettled ? value?.q : undefined;
	useEffect(() => {
		if (settled === undefined || settled === q) return;
		const timer = setTimeout(() => setPostFilters({ q: settled }), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [settled, q]);

	function edit(text) {
		setTyped(text);
		setEdited(true);
	}

	function close() {
		setTyped(null);
		setEdited(false);
		Keyboard.dismiss();
	}

	function search(words) {
		if (words) rememberSearch(words);
		setPostFilters({ q: words });
		close();
	}

	function onBlur() {
		// While recent searches are showing, the box may have lost focus because one of them is being
		// tapped.
		if (offersRecent || !value) return;
		if (isEdited) search(value.q);
		else setTyped(null);
	}

	return (
		<FieldFrame error={error && { message: error.fields(i18n.language).q }}>
			<Stack row gap="xs">
				<View style={styles.field}>
					<Input
						ref={input}
						role="searchbox"
						label={t("finding.search.label")}
						placeholder={t("finding.search.placeholder")}
						enterKeyHint="search"
						submitBehavior="submit"
						autoCapitalize="none"
						autoCorrect={false}
						invalid={Boolean(error)}
						value={typed ?? q}
						onFocus={() => setTyped(typed ?? q)}
						onBlur={onBlur}
						onChangeText={edit}
						onSubmitEditing={() => value && search(value.q)}
						style={[styles.input, (typed ?? q) !== "" && styles.filled]}
					/>
					<View style={styles.icon}>
						<Icon name="search" />
					</View>
					{(typed ?? q) !== "" && (
						<View style={styles.clear}>
							<IconButton
								icon="close-circle"
								tone="secondary"
								label={t("finding.search.clear")}
								onPress={() => search("")}
							/>
						</View>
					)}
				</View>
				{offersRecent ? <Button kind="link" label={t("common.cancel")} onPress={close} /> : end}
			</Stack>
			{offersRecent && <RecentSearches searches={recent} onPick={search} />}
		</FieldFrame>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	field: { flex: 1, minWidth: 0, justifyContent: "center" },
	input: {
		minHeight: size.touch,
		paddingLeft: size.touch - space.xs,
		borderRadius: radius.full,
		backgroundColor: colors.card,
	},
	filled: { paddingRight: size.touch },
	icon: { position: "absolute", left: space.md, pointerEvents: "none" },
	clear: { position: "absolute", right: 0 },
}));
