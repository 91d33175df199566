-- One record for each person hired on a post, however the two met. It outlives the post and the
-- shop, so it holds its own terms and has no foreign key to either.
create table hires (
	id uuid primary key default gen_random_uuid(),
	post_id uuid not null,
	-- The shop of the latest terms.
	shop_id uuid not null,
	owner_id uuid not null references users,
	seeker_id uuid not null references users,
	-- The runs of days employed, in order: [{firstDay, lastDay, hiredAt, lastDayChanges}].
	-- A cancelled hire has none.
	stretches jsonb not null,
	-- Whole copies of the terms, each in force from its date: [{from, at, terms}].
	terms_history jsonb not null,
	-- These three follow from the stretches, for queries. first_day is null once cancelled.
	first_day date,
	last_day date,
	ends_at timestamptz(3),
	-- 'owner' or 'worker', once that side has taken the latest hire back.
	undone_by text,
	undone_at timestamptz(3),
	report_note text,
	shares_phone boolean not null default false,
	created_at timestamptz(3) not null,
	hired_at timestamptz(3) not null,
	unique (post_id, seeker_id)
);
create index on hires (owner_id, created_at, id);
create index on hires (seeker_id, created_at, id);
create index on hires (shop_id);

alter table applications add shares_phone boolean not null default false;
alter table offers
	-- Where an accepted offer stands, in the words of an application's status.
	add result text,
	add confirms_adult boolean not null default false,
	add shares_phone boolean not null default false;

create temporary view post_terms as
select posts.id, jsonb_build_object(
	'title', title, 'shopName', shop_name, 'addressText', address_text, 'lat', posts.lat, 'lng', posts.lng,
	'hourlyWage', hourly_wage, 'perDeliveryFee', per_delivery_fee, 'monthlyPayNote', monthly_pay_note,
	'period', period, 'startDate', start_date, 'endDate', end_date, 'weekdays', weekdays,
	'startTime', start_time, 'endTime', end_time, 'breakMinutes', break_minutes,
	'shopId', shop_id, 'category', posts.category, 'specialty', specialty, 'adultsOnly', adults_only) as terms
from posts join shops on shops.id = posts.shop_id;

-- Earlier hires were costed on the post's present terms, so those are the terms that they keep.
-- Someone hired while the work was under way began on that day.
insert into hires (post_id, shop_id, owner_id, seeker_id, stretches, terms_history,
	first_day, last_day, ends_at, created_at, hired_at)
select job_post_id, (terms ->> 'shopId')::uuid, owner_id, seeker_id,
	jsonb_build_array(jsonb_build_object(
		'firstDay', first_day, 'lastDay', last_day, 'hiredAt', hired_text, 'lastDayChanges', '[]'::jsonb)),
	jsonb_build_array(jsonb_build_object('from', first_day, 'at', hired_text, 'terms', terms)),
	first_day, last_day,
	(last_day + 1 + case when terms ->> 'endTime' < terms ->> 'startTime' then (terms ->> 'endTime')::time else '00:00' end
		- interval '9 hours') at time zone 'UTC',
	hired_at, hired_at
from (
	select distinct on (job_post_id, seeker_id) * from (
		select job_post_id, seeker_id, owner_id, post_copy, hired_at from applications where hired_at is not null
		union all
		select job_post_id, seeker_id, owner_id, post_copy, hired_at from offers where hired_at is not null
	) both_kinds order by job_post_id, seeker_id, hired_at
) hired
left join departures using (job_post_id, seeker_id),
-- If the post was deleted with its shop, the shop's id is lost, so the post's id is used in its
-- place.
lateral (select post_copy || coalesce(
	(select terms from post_terms where id = job_post_id), jsonb_build_object('shopId', job_post_id)) as terms) agreed,
lateral (select
	terms ->> 'period' = 'same_day' as is_same_day,
	(terms ->> 'startDate')::date as start_date,
	(terms ->> 'endDate')::date as end_date,
	(hired_at at time zone 'UTC' + interval '9 hours')::date as hired_on,
	to_char(hired_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as hired_text) facts,
lateral (select case
	when not is_same_day and hired_on > start_date and hired_on <= coalesce(end_date, hired_on) then hired_on
	else start_date end as first_day) beginning,
lateral (select case
	when is_same_day then start_date
	when left_on between first_day and coalesce(end_date, left_on) then left_on
	else end_date end as last_day) ending;

-- The terms that copies lacked are taken from the post as it is now.
update applications set post_copy = terms || post_copy from post_terms where post_terms.id = job_post_id;
update offers set post_copy = terms || post_copy from post_terms where post_terms.id = job_post_id;
drop view post_terms;

-- A person has one result on a post. A hire outranks any other, and otherwise an accepted offer
-- follows the application.
update applications set status = 'hired' from hires
where hires.post_id = job_post_id and hires.seeker_id = applications.seeker_id;
update offers set result = coalesce(
	(select 'hired' from hires where post_id = offers.job_post_id and seeker_id = offers.seeker_id),
	(select status from applications where job_post_id = offers.job_post_id and seeker_id = offers.seeker_id),
	'submitted')
where status = 'accepted';
