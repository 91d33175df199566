-- A listing on several floors runs from `floor` up to this one.
alter table listings add column top_floor int;

-- The ground-floor filter reads the new column, and must still be answered by the index alone.
drop index listings_nearby;
create index listings_nearby on listings (
	status, band, lng, area_m2, price, monthly_rent, (price - deposit), floor, lat
) include (created_at, deposit, id, owner_id, confidential, deal_type, trade, top_floor);
