-- How many of `waiting` have been told. Cutting them off instead would rewrite the whole list for each batch.
alter table queued_notices add told int not null default 0;
