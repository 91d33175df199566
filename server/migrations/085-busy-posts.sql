-- Most posts have one or two applicants, so the planner would look one seeker up through any index
-- that begins with the post, and on a busy post read thousands of rows to do it. These say that a
-- post, and a seeker, has about twenty rows, which leaves the unique index as the clear choice.
alter table applications
	alter job_post_id set (n_distinct = -0.05),
	alter seeker_id set (n_distinct = -0.05);
alter table offers
	alter job_post_id set (n_distinct = -0.05),
	alter seeker_id set (n_distinct = -0.05);
analyze applications, offers;
