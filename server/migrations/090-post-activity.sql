-- What happened on a post in one Korean month, at the shop that it then belonged to. These are
-- counts that name no seeker, so they stay when the post moves or a shop or seeker is deleted.
create table post_activity (
	post_id uuid not null,
	month date not null,
	shop_id uuid not null,
	owner_id uuid not null references users,
	-- These three are copied from the post each time that something is counted.
	title text not null,
	hourly_wage int not null,
	published_at timestamptz(3),
	published int not null,
	views int not null,
	link_views int not null,
	applications int not null,
	offers int not null,
	first_applied_at timestamptz(3),
	primary key (post_id, month, shop_id)
);
create index on post_activity (owner_id, shop_id, month);

create function korean_month(moment timestamptz) returns date language sql immutable
return date_trunc('month', moment at time zone 'UTC' + interval '9 hours')::date;

insert into post_activity
select posts.id, korean_month(at), shop_id, owner_id, title, hourly_wage, published_at,
	count(*) filter (where kind = 'posts'),
	count(*) filter (where kind = 'post_views'),
	count(*) filter (where kind = 'post_link_views'),
	count(*) filter (where kind = 'applications'),
	count(*) filter (where kind = 'offers'),
	min(at) filter (where kind = 'applications')
from (
	select 'posts', id, published_at from posts where published_at is not null
		and not exists (select from offers where job_post_id = posts.id and is_direct)
	union all select 'post_views', post_id, created_at from post_views
	union all select 'post_link_views', post_id, created_at from post_link_views
	union all select 'applications', job_post_id, created_at from applications
	union all select 'offers', job_post_id, created_at from offers
	union all select 'hires', post_id, created_at from hires
) events (kind, post_id, at)
join posts on posts.id = post_id
group by posts.id, korean_month(at);

-- A hire adds to no count, but its month needs a row to say when the post was published.
create function count_post_activity() returns trigger language plpgsql as $$
declare
	kind text := tg_table_name;
	post uuid;
	at timestamptz;
begin
	-- A backup holds the counts along with the rows that they count.
	if current_setting('backup.restoring', true) = 'on' then
		return null;
	elsif kind = 'posts' then
		post := new.id;
		at := new.published_at;
	elsif kind in ('applications', 'offers') then
		post := new.job_post_id;
		at := new.created_at;
	else
		post := new.post_id;
		at := new.created_at;
	end if;

	insert into post_activity as old_row
	select id, korean_month(at), shop_id, owner_id, title, hourly_wage, published_at,
		(kind = 'posts')::int,
		(kind = 'post_views')::int,
		(kind = 'post_link_views')::int,
		(kind = 'applications')::int,
		(kind = 'offers')::int,
		case when kind = 'applications' then at end
	from posts where id = post
	on conflict (post_id, month, shop_id) do update set
		title = excluded.title,
		hourly_wage = excluded.hourly_wage,
		published_at = excluded.published_at,
		published = old_row.published + excluded.published,
		views = old_row.views + excluded.views,
		link_views = old_row.link_views + excluded.link_views,
		applications = old_row.applications + excluded.applications,
		offers = old_row.offers + excluded.offers,
		first_applied_at = least(old_row.first_applied_at, excluded.first_applied_at);
	return null;
end $$;

create trigger count_published after insert on posts for each row
when (new.published_at is not null) execute function count_post_activity();
-- The post behind an ask-back goes from draft to closed, and is never an advert.
create trigger count_published_draft after update of published_at on posts for each row
when (old.published_at is null and new.published_at is not null and new.status <> 'closed')
execute function count_post_activity();
create trigger count_activity after insert on post_views for each row execute function count_post_activity();
create trigger count_activity after insert on post_link_views for each row execute function count_post_activity();
create trigger count_activity after insert on applications for each row execute function count_post_activity();
create trigger count_activity after insert on offers for each row execute function count_post_activity();
create trigger count_activity after insert on hires for each row execute function count_post_activity();
