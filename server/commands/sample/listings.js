import { addDays, koreanDate, MAN } from "@local-part-time-job/domain";
import { createListing } from "../../features/premises/listing.js";
import { addBystander } from "./accounts.js";
import { placeOnSpiral } from "./places.js";

/** Amounts are in 만 원. One with no rent is for sale. */
const LISTINGS = [
	{ title: "역세권 1층 카페", trade: "cafe", areaM2: 49.5, price: 9000, rent: 280, sales: 2400 },
	{
		title: "오피스 상권 백반집",
		trade: "restaurant",
		areaM2: 82,
		price: 13_000,
		rent: 420,
		sales: 4600,
	},
	{ title: "배달 전문 주방", trade: "delivery", areaM2: 26, price: 2800, rent: 110, floor: -1 },
	{ title: "오븐 갖춘 빵집", trade: "bakery", areaM2: 59, price: 11_000, rent: 330, sales: 3200 },
	{ title: "먹자골목 2층 호프", trade: "pub", areaM2: 115, price: 15_000, rent: 480, floor: 2 },
	{ title: "단지 앞 상가 매매", trade: "takeaway", areaM2: 36, price: 78_000 },
	{
		title: "주택가 치킨집",
		trade: "chicken_pizza",
		areaM2: 43,
		price: 6000,
		rent: 190,
		sales: 2900,
		confidential: true,
	},
	{ title: "대로변 분식집", trade: "fast_food", areaM2: 33, price: 7000, rent: 240, sales: 2100 },
	{ title: "테라스 식당 매매", trade: "restaurant", areaM2: 99, price: 165_000 },
];

const leaseTerms = (ctx, rent, index) => ({
	dealType: "lease_transfer",
	deposit: 12 * rent * MAN,
	monthlyRent: rent * MAN,
	leaseEndsOn: addDays(koreanDate(ctx.clock.now()), 300 + 60 * index),
	landlordConsent: index % 2 ? "discussing" : "given",
});

/** Adds premises around `near`. One is `ownerId`'s, and she can enquire about the rest. */
export async function addListings(ctx, ownerId, near) {
	const sellerId = await addBystander(ctx, "owner", "점포 주인");
	for (const [index, { title, price, rent, sales, ...fields }] of LISTINGS.entries()) {
		await createListing(ctx, index === LISTINGS.length - 1 ? ownerId : sellerId, {
			floor: 1,
			...fields,
			...placeOnSpiral(near, index, 190),
			...(rent ? leaseTerms(ctx, rent, index) : { dealType: "sale" }),
			...(sales && { monthlySales: sales * MAN, monthlyProfit: (sales * MAN) / 5 }),
			title: `샘플 ${title}`,
			price: price * MAN,
			maintenanceFee: Math.round(fields.areaM2 / 3) * MAN,
			buildingUse: "neighbourhood_2",
			fittings: ["hood", "gas", "drainage"],
			description: "실제 매물이 아닌 샘플이에요. 주방 설비와 집기를 그대로 넘겨요.",
		});
	}
}
