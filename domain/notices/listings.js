const aboutListing = (mutedBy, data = []) => ({
	mutedBy,
	changes: ["listings"],
	subject: "listing",
	data: ["listingId", "listingTitle", ...data],
});

export default {
	listing_price_cut: aboutListing("premises", ["price"]),
	listing_status_changed: aboutListing("premises", ["status", "reservation"]),
	listing_terms_changed: aboutListing("premises", ["changes"]),
	listing_removed: aboutListing("premises", ["reservation"]),
	listing_revealed: aboutListing("premises"),
	listing_confirm_due: aboutListing("reminders"),
};
