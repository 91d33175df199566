import { onlineManager } from "@tanstack/react-query";
import { memo, useCallback, useDeferredValue, useMemo, useState } from "react";
import { ActivityIndicator, FlatList, RefreshControl, useWindowDimensions } from "react-native";
import { useLoadMore } from "../../hooks/shared/useLoadMore";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { Button, ListCell, Skeleton, View } from "../ui";
import LastUpdated from "./LastUpdated";
import QueryFallback, { hasData } from "./QueryFallback";

const idOf = (item) => item.id;

/** FlatList redraws its cells on every scroll and refresh. This memo spares the rows inside. */
const Cell = memo(function Cell({ row: Row, rowProps, item, style }) {
	return (
		<View style={style}>
			<Row item={item} {...rowProps} />
		</View>
	);
});

/**
 * Follows the last row. It shows the list's footer once every page has loaded, and until then a
 * spinner or a retry button for the next page.
 */
function End({ query, children }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	if (!query.hasNextPage) return children;
	if (query.isFetching)
		return <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />;
	if (!query.isError) return null;
	return (
		<Button kind="quiet" icon="refresh" label={t("common.loadMore")} onPress={query.refetch} />
	);
}

function List({ query, row, rowProps, keyOf = idOf, header, empty, footer, onRefresh, ...list }) {
	const { colors, size } = useTheme();
	const styles = useStyles();
	const columns = useWindowDimensions().width >= size.twoColumnsFrom ? 2 : 1;
	const [isPulling, setPulling] = useState(false);
	const loadMore = useLoadMore(query);

	async function refresh() {
		setPulling(true);
		// While offline, a refetch would wait for the network and keep the spinner turning.
		await Promise.all([onRefresh?.(), onlineManager.isOnline() && query.refetch()]);
		setPulling(false);
	}

	const cell = columns > 1 ? styles.half : styles.cell;
	const renderItem = useCallback(
		({ item }) => <Cell row={row} rowProps={rowProps} item={item} style={cell} />,
		[row, rowProps, cell],
	);
	// Rows are costly to draw, so new ones are drawn in slices that let taps and frames through.
	const data = hasData(query) && query.data;
	const rows = useDeferredValue(
		useMemo(() => data && { data, renderItem, keyExtractor: keyOf }, [data, renderItem, keyOf]),
	);

	return (
		<FlatList
			key={columns}
			testID="list"
			tabIndex={0}
			{...(rows || { data: [] })}
			strictMode
			CellRendererComponent={ListCell}
			numColumns={columns}
			initialNumToRender={4}
			maxToRenderPerBatch={2}
			updateCellsBatchingPeriod={25}
			windowSize={5}
			// A list whose rows are not drawn yet is at its end too, but needs no further page.
			onEndReached={rows ? loadMore : undefined}
			onEndReachedThreshold={2}
			keyboardShouldPersistTaps="handled"
			refreshControl={
				<RefreshControl refreshing={isPulling} onRefresh={refresh} tintColor={colors.accent} />
			}
			ListHeaderComponent={
				<View style={styles.header}>
					{header}
					<LastUpdated query={query} />
				</View>
			}
			ListEmptyComponent={data.length === 0 ? empty : <QueryFallback query={query} />}
			ListFooterComponent={rows && rows.data.length > 0 ? <End query={query}>{footer}</End> : null}
			columnWrapperStyle={columns > 1 ? styles.pair : undefined}
			contentContainerStyle={styles.content}
			{...list}
		/>
	);
}

/**
 * Draws a query whose `data` is a list, with its loading, failed and `empty` states,
 * pull-to-refresh and endless scroll. `row` is a component that takes `item` and whatever is in
 * `rowProps`. `footer` follows the last row.
 */
export default function QueryList(props) {
	const styles = useStyles();
	// The tap that opened the screen is answered by a skeleton, and the list is drawn afterwards.
	if (useDeferredValue(true, false)) return <List {...props} />;
	return (
		<View style={styles.content}>
			<Skeleton />
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
	header: { gap: space.md, paddingBottom: space.md },
	// Rows are spaced with padding, because FlatList ignores `gap` when it works out where its undrawn
	// rows are.
	cell: { paddingBottom: space.md },
	pair: { justifyContent: "space-between" },
	half: { width: "49%", paddingBottom: space.md },
}));
