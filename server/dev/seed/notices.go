package seed

import "context"

func seedNotices(context.Context, *Demo) {}
