package seed

import "context"

func seedInvites(context.Context, *Demo) {}
