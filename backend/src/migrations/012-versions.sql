-- A version on every record that staff edit, and "no time chosen" as a field.

-- A client registered for a day, with no time, had a slot of 24 hours.
alter table leads add all_day boolean not null default false;
update leads set all_day = true
where source = 'agent_own' and visit_slot_end - visit_slot_start = interval '24 hours';

create function raise_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  return new;
end
$$;

alter table projects add version int not null default 1;
create trigger raise_version before update on projects for each row execute function raise_version();

alter table buyers add version int not null default 1;
create trigger raise_version before update on buyers for each row execute function raise_version();

alter table staff add version int not null default 1;
create trigger raise_version before update on staff for each row execute function raise_version();

alter table platform_settings add version int not null default 1;
create trigger raise_version before update on platform_settings for each row execute function raise_version();

alter table agencies add version int not null default 1;
create trigger raise_version before update on agencies for each row execute function raise_version();

alter table training_modules add version int not null default 1;
create trigger raise_version before update on training_modules for each row execute function raise_version();

alter table milestones add version int not null default 1;
create trigger raise_version before update on milestones for each row execute function raise_version();

alter table bookings add version int not null default 1;
create trigger raise_version before update on bookings for each row execute function raise_version();

alter table leads add version int not null default 1;
create trigger raise_version before update on leads for each row execute function raise_version();
