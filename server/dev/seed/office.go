package seed

import "context"

func seedOffice(context.Context, *Demo) {}
