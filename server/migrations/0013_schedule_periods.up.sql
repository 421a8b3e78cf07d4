-- dates is when a schedule describes its class. A class that has not started is described by its first.
CREATE VIEW schedule_periods AS
SELECT
    s.class_id, s.valid_from, s.weekdays, s.start_time, s.duration_min,
    daterange(
        nullif(s.valid_from, (SELECT min(o.valid_from) FROM class_schedules o WHERE o.class_id = s.class_id)),
        (SELECT min(o.valid_from) FROM class_schedules o WHERE o.class_id = s.class_id AND o.valid_from > s.valid_from)
    ) AS dates
FROM class_schedules s;
