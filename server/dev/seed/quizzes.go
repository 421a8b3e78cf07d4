package seed

import "context"

func seedQuizzes(context.Context, *Demo) {}
