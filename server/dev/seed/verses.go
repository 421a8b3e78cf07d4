package seed

import "context"

func seedVerses(context.Context, *Demo) {}
