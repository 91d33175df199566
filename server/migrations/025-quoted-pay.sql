alter table posts
	-- With daily or monthly pay, `hourly_wage` is worked out from `pay_amount` on every save.
	add pay_type text not null default 'hourly',
	add pay_amount int,
	add paid_same_day boolean not null default false,
	-- True while the post is for adults only because its shop is drink-led, and for no other reason.
	add adults_only_by_shop boolean not null default false;

alter table shops add directions text not null default '';

alter table talent_profiles
	add desired_pay_type text not null default 'hourly',
	add desired_pay int;

-- Everything agreed so far was paid by the hour.
create temporary view hourly as
select '{"payType": "hourly", "payAmount": null, "paidSameDay": false}'::jsonb as pay;
update applications set post_copy = pay || post_copy from hourly;
update offers set post_copy = pay || post_copy from hourly;
update hires set terms_history = (
	select jsonb_agg(jsonb_set(entry, '{terms}', pay || (entry -> 'terms')) order by place)
	from jsonb_array_elements(terms_history) with ordinality history (entry, place))
from hourly;
drop view hourly;

-- A trigger now writes a post's traits, so that a new bit needs no new column and no new indexes.
-- posts/searchTraits.js lists the bits, and says which are spare.
alter table posts alter traits drop expression;

create function write_traits() returns trigger language plpgsql as $$
begin
	new.traits := trait_bits(array[new.category], array[new.period], new.weekdays)
		+ case
			when new.start_time >= '05:00' and new.start_time < '11:00' then 1 << 17
			when new.start_time >= '11:00' and new.start_time < '17:00' then 1 << 18
			when new.start_time >= '17:00' and new.start_time < '22:00' then 1 << 19
			else 1 << 20
		end
		+ ((not new.beginners_welcome)::int << 21)
		+ ((not new.paid_same_day)::int << 22);
	return new;
end $$;

create trigger write_traits before insert or update on posts
for each row execute function write_traits();

create or replace function write_list_row() returns trigger language plpgsql as $$
begin
	select substr(to_json(listed)::text, 2) into new.list_row from (
		select new.id, new.shop_id as "shopId", new.shop_name as "shopName", new.title, new.category,
			new.specialty, new.period, new.start_date as "startDate", new.end_date as "endDate",
			new.weekdays, new.start_time as "startTime", new.end_time as "endTime",
			new.hourly_wage as "hourlyWage", new.pay_type as "payType", new.pay_amount as "payAmount",
			new.paid_same_day as "paidSameDay", new.per_delivery_fee as "perDeliveryFee",
			new.beginners_welcome as "beginnersWelcome", new.meals_provided as "mealsProvided",
			new.adults_only as "adultsOnly", new.min_experience_months as "minExperienceMonths",
			new.vehicle, new.guest_count as "guestCount", new.status, new.lat, new.lng,
			to_char(new.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt",
			to_char(new.published_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "publishedAt"
	) listed where listed.status = 'open';
	return new;
end $$;

drop index posts_near_by_kind;

-- This runs both triggers on every post. Nobody recorded why a pub's post was for adults, so it is
-- put down to the shop, unless the shift runs into the night.
update posts set adults_only_by_shop = adults_only
	and shop_id in (select id from shops where category in ('pub', 'bar'))
	and start_time >= '06:00' and end_time > start_time and end_time <= '22:00';

-- 2013266943 keeps the period bits and the category bits, the spare ones included.
create index posts_near_by_kind on posts ((traits & 2013266943), (floor(lat * 100)::int), lng, lat)
	include (traits, hourly_wage, closes_at, created_at, id, owner_id, specialty)
	where status = 'open' and (traits & 2013266943) is not null;
