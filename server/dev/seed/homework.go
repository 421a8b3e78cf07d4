package seed

import "context"

func seedHomework(context.Context, *Demo) {}
