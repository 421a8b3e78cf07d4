DROP VIEW schedule_periods;
