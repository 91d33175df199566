import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { conditionHeader } from "../conditional.js";
import { idempotencyHeader } from "../idempotency.js";
import { VERSION } from "../version.js";

function describeRoute(route) {
	const { takesIdempotencyKey, takesCondition } = route.route.handler;
	const headers = (takesIdempotencyKey && idempotencyHeader) || (takesCondition && conditionHeader);
	const { schema, url } = jsonSchemaTransform({
		...route,
		schema: { ...route.schema, ...(headers && { headers }) },
	});
	const { public: isPublic, guests } = route.route.config ?? {};
	const security = isPublic ? [] : guests && [{}, { session: [] }];
	return {
		url,
		schema: { tags: [url.split("/")[2]], ...schema, ...(security && { security }) },
	};
}

/** Serves the OpenAPI document, which is made from the schemas that check each route's input. */
export async function serveApiDocs(app) {
	await app.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Local Part Time Job", version: VERSION },
			components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
			security: [{ session: [] }],
		},
		transform: describeRoute,
	});
	await app.register(swaggerUi, { routePrefix: "/api/docs" });
}
