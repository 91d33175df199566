-- Keyword search, with no extension and whatever the database's locale.

-- Text without its case, Unicode form, letter width or spaces: the domain's `foldText`.
create function fold_text(typed text) returns text
language sql immutable parallel safe
return normalize(translate(
	lower(normalize(typed, nfkd) collate "C"),
	'ÆÐØÞĐŁŒΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ'
		|| U&'\0009\000a\000b\000c\000d\0020\0085\1680\200b\2028\2029\2060\feff',
	'æðøþđłœαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюя'
), nfc);

-- A word holds no space, so it cannot match across two fields.
alter table posts add search_text text generated always as (
	fold_text(title) || ' ' || fold_text(shop_name) || ' ' || fold_text(description)
) stored;

-- Korean words run together, so a post is found by every pair of neighbouring letters, and by its
-- trade. The high cost keeps the planner from working this out where the index could answer.
create function search_keys(search_text text, category text, specialty text) returns tsvector
language plpgsql immutable parallel safe cost 10000 as $$
declare
	letters text[] := string_to_array(search_text, null);
begin
	return array_to_tsvector(
		array(select concat(unnest(letters), unnest(letters[2:])))
		|| array['trade ' || category, 'trade ' || coalesce(specialty, category)]);
end $$;

-- Every search reads the whole list of pending entries, so it is kept short.
create index posts_by_keys on posts using gin (search_keys(search_text, category, specialty))
	with (gin_pending_list_limit = 128) where status = 'open';
