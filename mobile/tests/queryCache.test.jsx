import { useQuery } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import { queryClient } from "../services/queryCache";

test("a part that is drawn late gets the answer that came before it first looked", async () => {
	const options = { queryKey: ["config"], queryFn: async () => "answer" };
	let draws = 0;
	const { result } = renderHook(() => {
		draws++;
		const query = useQuery(options, queryClient);
		return query.isError ? null : query;
	});
	// Nothing reads the data while it is on its way, as when a screen passes it to a deferred list.
	await waitFor(() => expect(draws).toBeGreaterThan(1));
	expect(result.current).toMatchObject({ data: "answer", isFetching: false });
});
