-- Each city's rates for cost sheets, and projects that are sent into a chat.

create table cost_rates (
  city text primary key references cities,
  rates jsonb not null,
  version int not null default 1
);
create trigger raise_version before update on cost_rates for each row execute function raise_version();

-- docs/cost-sheets.md has the sources.
insert into cost_rates (city, rates)
select name, '{
  "as_of": "2025-08-31",
  "stamp_duty_pct": 5,
  "flat_slabs": [{"up_to": 2000000, "pct": 2}, {"up_to": 4500000, "pct": 3}],
  "cess_pct": 10,
  "surcharge_pct": 2,
  "registration_pct": 2,
  "gst_pct": 5,
  "affordable_gst_pct": 1,
  "affordable_price_max": 4500000,
  "affordable_carpet_sqm": 60,
  "loan_rate_pct": 8.5
}' from cities where name = 'Bengaluru';

alter table messages add project_card jsonb;
