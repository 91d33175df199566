create index on posts (band, lng, category, period) include (lat, created_at, id, owner_id, closes_at) where status = 'open';
create index on talent_profiles (band, lng) where visible;
