package seed

import "context"

func seedAbsences(context.Context, *Demo) {}
