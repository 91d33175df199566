-- The sweep finds its next batch without reading every notice.
create index on notices (created_at);
