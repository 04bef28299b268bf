-- Members keep their work, except finance, which an admin must grant.
alter table staff
  add roles text[] not null default '{pre-sales,dispatch,projects}'
    check (roles <@ '{pre-sales,dispatch,projects,finance}');
