-- Labels of configurations, the end of a registration, and the usual days to a payout.

alter table projects
  add rera_valid_until date,
  add completed boolean not null default false,
  add payout_days int check (payout_days >= 0);
create index lapsing_projects on projects (rera_valid_until)
  where verified and not completed and rera_valid_until is not null;

update projects set configurations = (
  select jsonb_agg(jsonb_build_object('label', unit ->> 'type') || unit order by position)
  from jsonb_array_elements(configurations) with ordinality as units (unit, position))
where configurations <> '[]';

-- "Whitefield, Bengaluru" was stored as a locality of its own.
update projects set locality = localities.name from localities
where localities.city = projects.city and regexp_replace(lower(localities.name), '[^a-z0-9]', '', 'g')
  = substring(regexp_replace(lower(locality), '[^a-z0-9]', '', 'g')
      from '^(.+)(?:bengaluru|bangalore)(?:karnataka|india|[0-9]{6})*$');

alter table register_entries add rera_valid_until date, add completed boolean;

-- No staff member takes a verification back when its registration ends.
alter table verifications alter staff_id drop not null;
