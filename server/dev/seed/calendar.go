package seed

import "context"

func seedCalendar(context.Context, *Demo) {}
