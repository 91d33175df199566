import { hiringScene } from "../../../tests/support/hiringScene";
import { freshPlace, makeShop, signUp } from "./app";

export async function ownerWithShop() {
	const place = freshPlace();
	const owner = await signUp("owner");
	return { place, owner, shop: await makeShop(owner, place) };
}

export const hiringShop = (fields) => hiringScene({ signUp }, fields);
