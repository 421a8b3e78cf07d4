package seed

import "context"

func seedResources(context.Context, *Demo) {}
