import { randomUUID } from "node:crypto";
import { addDays, distanceBetween, koreanDate, MAN } from "@local-part-time-job/domain";
import { sendMessage } from "../../features/chat/messages.js";
import { openThread } from "../../features/chat/opening.js";
import { changeListing, createListing } from "../../features/listings/listing.js";
import { saveListing } from "../../features/listings/marks.js";
import { addBystander } from "./accounts.js";
import { OTHERS_LISTINGS, OWN_LISTING } from "./listingTemplates.js";
import { addPictures } from "./pictures.js";
import { GANGNAM_STATION, placeOnSpiral } from "./places.js";

const SELLERS = ["정미경", "오상훈", "한은정", "배진수"];
const SURELY_SEOUL_M = 3000;

const inWon = (amounts) =>
	Object.fromEntries(Object.entries(amounts).map(([name, amount]) => [name, amount * MAN]));

async function addListing(ctx, ownerId, template, near, index) {
	const { title, about, colour, amounts, cutBy = 0, ...fields } = template;
	const { keyMoney = 0, deposit, price = deposit + keyMoney, ...monthly } = inWon(amounts);
	const today = koreanDate(ctx.clock.now());
	const lease = deposit && {
		dealType: "lease_transfer",
		deposit,
		region: distanceBetween(near, GANGNAM_STATION) < SURELY_SEOUL_M ? "seoul" : null,
		leaseEndsOn: addDays(today, 300 + 60 * index),
		landlordConsent: fields.confidential ? "not_asked" : "given",
	};
	const { id } = await createListing(ctx, ownerId, {
		dealType: "sale",
		floor: 1,
		buildingUse: "neighbourhood_2",
		moveInOn: addDays(today, 20 + 7 * index),
		...lease,
		...monthly,
		...fields,
		...placeOnSpiral(near, index, 190),
		title: `샘플 ${title}`,
		description: `${about}\n\n실제 매물이 아닌 샘플이에요.`,
		price: price + cutBy * MAN,
		photoUrls: await addPictures(ctx, { ownerId, purpose: "premises", colour }),
	});
	if (cutBy > 0) await changeListing(ctx, ownerId, id, { price });
	return id;
}

/**
 * Adds listings around `near`. The owner `ownerId` gets two saved listings to compare, and a
 * confidential listing whose enquirer is waiting for it to be revealed.
 */
export async function addListings(ctx, ownerId, near) {
	const sellerIds = [];
	for (const name of SELLERS) sellerIds.push(await addBystander(ctx, "owner", name));
	for (const [index, template] of OTHERS_LISTINGS.entries()) {
		const id = await addListing(ctx, sellerIds[index % SELLERS.length], template, near, index);
		if (index < 2) await saveListing(ctx, ownerId, id);
	}

	const contextId = await addListing(ctx, ownerId, OWN_LISTING, near, OTHERS_LISTINGS.length);
	const [enquirerId] = sellerIds;
	const thread = await openThread(ctx, enquirerId, { contextType: "premises", contextId });
	await sendMessage(ctx, enquirerId, {
		threadId: thread.id,
		clientId: randomUUID(),
		body: "안녕하세요, 2호점 자리를 찾고 있어요. 주소와 사진을 볼 수 있을까요?",
	});
}
