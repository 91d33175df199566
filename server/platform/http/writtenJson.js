/** The handler of a route whose answer the database has already written as JSON. */
export const writtenJson = (handler) => async (request, reply) => {
	const json = await handler(request);
	reply.type("application/json; charset=utf-8");
	return json;
};
