-- The hires table now holds all of this.
alter table applications drop hired_at;
alter table offers drop hired_at;
drop table departures;
