-- What job search and matching read. docs/performance.md explains the design.

-- One bit for each category, period and weekday. posts/searchTraits.js numbers them alike.
create function trait_bits(categories text[], periods text[], days smallint[]) returns int
language sql immutable parallel safe
return ('restaurant' = any(categories))::int
	+ (('kitchen_chef' = any(categories))::int << 1)
	+ (('cook' = any(categories))::int << 2)
	+ (('hall' = any(categories))::int << 3)
	+ (('cafe' = any(categories))::int << 4)
	+ (('delivery' = any(categories))::int << 5)
	+ (('other' = any(categories))::int << 6)
	+ (('long' = any(periods))::int << 7)
	+ (('short' = any(periods))::int << 8)
	+ (('same_day' = any(periods))::int << 9)
	+ ((0 = any(days))::int << 10)
	+ ((1 = any(days))::int << 11)
	+ ((2 = any(days))::int << 12)
	+ ((3 = any(days))::int << 13)
	+ ((4 = any(days))::int << 14)
	+ ((5 = any(days))::int << 15)
	+ ((6 = any(days))::int << 16);

-- A post also has a bit for the part of the day in which it starts, and one if it shuns beginners.
alter table posts add traits int generated always as (
	trait_bits(array[category], array[period], weekdays)
	+ case
		when start_time >= '05:00' and start_time < '11:00' then 1 << 17
		when start_time >= '11:00' and start_time < '17:00' then 1 << 18
		when start_time >= '17:00' and start_time < '22:00' then 1 << 19
		else 1 << 20
	end
	+ ((not beginners_welcome)::int << 21)
) stored;

-- A post as Home lists it: JSON without its opening brace, to which a search adds the distance.
-- A post is read far more often than saved, so this is written in the statement that saves it.
alter table posts add list_row text;

create function write_list_row() returns trigger language plpgsql as $$
begin
	select substr(to_json(listed)::text, 2) into new.list_row from (
		select new.id, new.shop_id as "shopId", new.shop_name as "shopName", new.title, new.category,
			new.specialty, new.period, new.start_date as "startDate", new.end_date as "endDate",
			new.weekdays, new.start_time as "startTime", new.end_time as "endTime",
			new.hourly_wage as "hourlyWage", new.per_delivery_fee as "perDeliveryFee",
			new.beginners_welcome as "beginnersWelcome", new.meals_provided as "mealsProvided",
			new.adults_only as "adultsOnly", new.min_experience_months as "minExperienceMonths",
			new.vehicle, new.guest_count as "guestCount", new.status, new.lat, new.lng,
			to_char(new.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt"
	) listed where listed.status = 'open';
	return new;
end $$;

create trigger write_list_row before insert or update on posts
for each row execute function write_list_row();

-- Each index holds every column that a search tests or sorts by, so candidates cost no table reads.
-- The "is not null" conditions open an index only to searches that name its leading keys. Without
-- them, PostgreSQL 18 and later skip-scan the wrong index, which is ten times slower.
create index posts_near on posts (band, lng, lat)
	include (traits, hourly_wage, closes_at, created_at, id, owner_id, specialty)
	where status = 'open' and band is not null;

-- These lead with a lane, so that a narrow filter reads only the posts that may pass it.
-- 1023 keeps the category and period bits, and 130944 the period and weekday bits.
create index posts_near_by_kind on posts ((traits & 1023), (floor(lat * 100)::int), lng, lat)
	include (traits, hourly_wage, closes_at, created_at, id, owner_id, specialty)
	where status = 'open' and (traits & 1023) is not null;
create index posts_near_by_week on posts ((traits & 130944), (floor(lat * 100)::int), lng, lat)
	include (traits, hourly_wage, closes_at, created_at, id, owner_id, specialty)
	where status = 'open' and (traits & 130944) is not null;
create index posts_near_by_wage on posts (least(hourly_wage / 1000, 30), (floor(lat * 100)::int), lng, lat)
	include (traits, hourly_wage, closes_at, created_at, id, owner_id, specialty)
	where status = 'open' and floor(lat * 100)::int is not null;
create index posts_near_by_specialty on posts (specialty, (floor(lat * 100)::int), lng, lat)
	include (traits, hourly_wage, closes_at, created_at, id, owner_id)
	where status = 'open' and specialty is not null;

alter table talent_profiles add traits int generated always as (
	trait_bits(categories, periods, available_days)
) stored;

create index profiles_near on talent_profiles (band, lng) where visible and band is not null;
create index profiles_near_by_radius on talent_profiles (radius_km, (floor(lat * 100)::int), lng, lat)
	include (traits, visible, user_id)
	where floor(lat * 100)::int is not null;

-- "cook 0", "cook 1" and "cook 2" for someone who has cooked for 30 months.
create function years_completed(months_by_trade jsonb) returns text[]
language sql immutable parallel safe
return array(select key || ' ' || generate_series(0, value::int / 12) from jsonb_each_text(months_by_trade));

create index profiles_by_trade on talent_profiles using gin (
	(array[floor(lat * 100)::int]), (array[floor(lng * 100)::int]),
	specialties, certificates, years_completed(experience_months)
) with (fastupdate = off) where visible;
