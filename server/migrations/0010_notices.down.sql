DROP TABLE class_reminders, device_tokens, notices;
