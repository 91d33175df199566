/**
 * Wraps the handler of a route whose answer is already written as JSON, as text, bytes or a stream.
 */
export const writtenJson = (handler) => async (request, reply) => {
	const json = await handler(request);
	reply.type("application/json; charset=utf-8");
	return json;
};
