DROP TABLE rate_limits, memberships, session_tokens, users, masjids;
DROP COLLATION name_order;
