import { notFound } from "../../platform/refusals.js";
import { readShop } from "../shops/shop.js";
import { listShopPosts } from "./readPosts.js";

/**
 * A shop as one user sees it. A guest can see a shop only if it is promoted or has an open post.
 */
export async function viewShop(ctx, viewerId, id) {
	const shop = await readShop(ctx, viewerId, id);
	if (viewerId || shop.promoted) return shop;
	const { items } = await listShopPosts(ctx, viewerId, id, { limit: 1 });
	if (items.length === 0) throw notFound();
	return shop;
}
