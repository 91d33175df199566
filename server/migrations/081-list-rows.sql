-- Writes a text as a JSON string of ASCII characters only. Node copies such JSON as it is, whereas
-- it must decode Hangul on the way in and encode it again on the way out.
create function ascii_json(words text) returns json
language plpgsql immutable strict parallel safe as $$
declare
	written text := '';
	letter text;
begin
	foreach letter in array string_to_array(to_json(words)::text, null) loop
		written := written || case
			when ascii(letter) < 128 then letter
			when ascii(letter) < 65536 then E'\\u' || lpad(to_hex(ascii(letter)), 4, '0')
			-- JSON writes a higher character, such as an emoji, as a pair of UTF-16 surrogates.
			else E'\\u' || to_hex(55296 + (ascii(letter) - 65536) / 1024)
				|| E'\\u' || to_hex(56320 + (ascii(letter) - 65536) % 1024)
		end;
	end loop;
	return written::json;
end $$;

-- The rows that are already stored mean the same in JSON, so they stay until their posts are saved.
create or replace function write_list_row() returns trigger language plpgsql as $$
begin
	select substr(to_json(listed)::text, 2) into new.list_row from (
		select new.id, new.shop_id as "shopId", ascii_json(new.shop_name) as "shopName",
			ascii_json(new.title) as title, new.category,
			new.specialty, new.period, new.start_date as "startDate", new.end_date as "endDate",
			new.weekdays, new.start_time as "startTime", new.end_time as "endTime",
			new.hourly_wage as "hourlyWage", new.pay_type as "payType", new.pay_amount as "payAmount",
			new.paid_same_day as "paidSameDay", new.per_delivery_fee as "perDeliveryFee",
			new.beginners_welcome as "beginnersWelcome", new.meals_provided as "mealsProvided",
			new.adults_only as "adultsOnly", new.min_experience_months as "minExperienceMonths",
			new.vehicle, new.guest_count as "guestCount", new.status, new.lat, new.lng,
			new.shop_checked as "shopChecked",
			to_char(new.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt",
			to_char(new.published_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "publishedAt"
	) listed where listed.status = 'open';
	return new;
end $$;

-- A list looks up each of its rows by id. This index finds a row in one page, and the primary key
-- takes three.
create index posts_by_id on posts using hash (id);
