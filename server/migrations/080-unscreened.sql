-- The posts and shops that were saved before the scam rules existed. A timer works them off.
create table unscreened (id uuid primary key);

insert into unscreened
select id from posts where status = 'open' union all select id from shops;
