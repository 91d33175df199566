alter table resumes add categories text[] not null default '{}';
