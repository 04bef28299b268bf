-- What the console's reports, filters and searches need.

create index on stage_changes (action, actor_id) where action in ('hand_back', 'new_slot');
create index on leads (stage, created_at, id);
create index on leads (visit_slot_start);

-- A lead keeps the enquiry that brought it: its buyer's last before it. The funnel then reads one table,
-- where matching 100,000 leads to their enquiries took 400 ms.
alter table leads add enquiry_source text, add enquired_at timestamptz;
update leads set (enquiry_source, enquired_at) = (
  select source, enquired_at from enquiries where buyer_id = leads.buyer_id and enquired_at <= leads.created_at
  order by enquired_at desc, id desc limit 1)
where source = 'platform';
create index on leads (enquired_at);

create function copy_enquiry() returns trigger language plpgsql as $$
begin
  select source, enquired_at into new.enquiry_source, new.enquired_at from enquiries
  where buyer_id = new.buyer_id and enquired_at <= new.created_at order by enquired_at desc, id desc limit 1;
  return new;
end
$$;
create trigger copy_enquiry before insert on leads
  for each row when (new.source = 'platform' and new.enquired_at is null) execute function copy_enquiry();

-- Apart from the duplicates that the service rejects by itself.
alter table registrations add staff_rejected_at timestamptz;
update registrations set staff_rejected_at = staff_log.created_at from staff_log
where state = 'rejected_duplicate' and lower(path) = '/ops/registrations/' || registrations.id || '/reject';
