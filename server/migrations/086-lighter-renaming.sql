-- Renaming a shop writes each of its posts again. These two changes make each write cheaper.

-- Text of Hangul syllables and ASCII is already in every Unicode form, so it skips the costly steps.
create or replace function fold_text(typed text) returns text
language sql immutable parallel safe
return case when typed collate "C" !~ '[^\n -~가-힣]'
	then lower(replace(replace(typed, ' ', ''), E'\n', '') collate "C")
	else normalize(translate(
		lower(normalize(typed, nfkd) collate "C"),
		'ÆÐØÞĐŁŒΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ'
			|| U&'\0009\000a\000b\000c\000d\0020\0085\1680\200b\2028\2029\2060\feff',
		'æðøþđłœαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюя'
	), nfc) end;

-- A hold or a shop's check reaches its posts by setting their status, so no other write need look
-- for them.
create or replace trigger follow_standing
before insert or update of status, published_at, shop_id, held, shop_checked on posts
for each row execute function follow_standing();
