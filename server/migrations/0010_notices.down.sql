DROP TABLE device_tokens, notices;
